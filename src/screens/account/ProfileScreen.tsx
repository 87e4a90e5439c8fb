import { useTranslation } from 'react-i18next';

import { BankSection } from './BankSection';
import { CompanySection } from './CompanySection';
import { PersonalSection } from './PersonalSection';
import type { Profile } from '../../../core/schemas/user';
import { ActionError } from '../../components/ActionError';
import { FieldError } from '../../components/FieldError';
import { FooterButton } from '../../components/FooterButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TwoColumns } from '../../components/TwoColumns';
import { useProfile } from '../../hooks/account/useProfile';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { showToast } from '../../stores/toastStore';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  if (profile.data) return <ProfileEditor storedProfile={profile.data} />;
  return (
    <Screen title={t('account.profile.title')} width="content">
      <Loaded source={profile}>{() => null}</Loaded>
    </Screen>
  );
}

function ProfileEditor({ storedProfile }: { storedProfile: Profile }) {
  const { t } = useTranslation();
  const form = useProfileForm(storedProfile, () => showToast(t('account.profile.saved')));
  const footer = (
    <>
      {form.hasErrors && <FieldError message={t('account.profile.hasErrors')} />}
      <ActionError action={form.save} />
      <FooterButton
        label={t('common.save')}
        needsConnection
        isBusy={form.save.isBusy}
        onPress={form.save.run}
      />
    </>
  );
  return (
    <Screen
      title={t('account.profile.title')}
      width="content"
      footer={footer}
      action={form.save}
      hasUnsavedInput={form.hasEdits}
    >
      <PersonalSection form={form} />
      <TwoColumns first={<BankSection form={form} />} second={<CompanySection form={form} />} />
    </Screen>
  );
}
