import { useTranslation } from 'react-i18next';

import { PrivateSectionCard } from './PrivateSectionCard';
import { FormTextField } from '../../components/FormTextField';
import type { ProfileForm } from '../../hooks/account/useProfileForm';

export function CompanySection({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <PrivateSectionCard form={form} section="company" icon="business-outline">
      <FormTextField
        control={control}
        name="company.legalName"
        label={t('account.company.legalName')}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="company.taxId"
        label={t('account.company.taxId')}
        hint={t('account.company.taxIdHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="company.address"
        label={t('account.company.address')}
        multiline
        autoComplete="off"
      />
    </PrivateSectionCard>
  );
}
