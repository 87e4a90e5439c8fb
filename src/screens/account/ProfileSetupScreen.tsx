import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonalSection } from './PersonalSection';
import { SignOutButton } from './SignOutButton';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { HeroScreen } from '../../components/HeroScreen';
import { LAYOUT } from '../../constants/theme';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

/** A new user's first screen. The navigator leaves it once the user record has a name. */
export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useProfileForm({ personal: user });
  return (
    <HeroScreen
      title={t('account.setup.title')}
      subtitle={t('account.signedInAs', { email: user.email })}
      maxWidth={LAYOUT.formWidth}
    >
      <PersonalSection form={form} autoFocus />
      <ActionError action={form.save} />
      <Button
        label={t('account.setup.submit')}
        needsConnection
        isBusy={form.save.isBusy}
        onPress={form.save.run}
      />
      <View>
        <Button
          label={t('account.setup.privacy')}
          variant="text"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutButton />
      </View>
    </HeroScreen>
  );
}
