import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { InfoCard } from '../../components/InfoCard';
import { TwoColumns } from '../../components/TwoColumns';
import { SPACE } from '../../constants/theme';
import type { ProfileForm } from '../../hooks/account/useProfileForm';

export function PersonalSection({
  form: { control },
  autoFocus,
}: {
  form: ProfileForm;
  autoFocus?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <InfoCard
      icon="person-outline"
      title={t('account.personal.title')}
      text={t('account.personal.text')}
    >
      <FormTextField
        control={control}
        name="personal.fullName"
        label={t('account.personal.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
      />
      <TwoColumns
        gap={SPACE.md}
        first={
          <FormTextField
            control={control}
            name="personal.position"
            label={t('account.personal.position')}
            isOptional
            autoComplete="organization-title"
          />
        }
        second={
          <FormTextField
            control={control}
            name="personal.phone"
            label={t('account.personal.phone')}
            isOptional
            inputMode="tel"
            autoComplete="tel"
          />
        }
      />
    </InfoCard>
  );
}
