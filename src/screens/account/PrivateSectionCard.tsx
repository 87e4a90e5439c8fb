import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrivateSection } from '../../../core/schemas/user';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { InfoCard } from '../../components/InfoCard';
import type { ProfileForm } from '../../hooks/account/useProfileForm';

interface PrivateSectionCardProps {
  form: ProfileForm;
  section: PrivateSection;
  icon: IconName;
  children: ReactNode;
}

/** An optional section of the profile. Saving it blank deletes it. */
export function PrivateSectionCard({ form, section, icon, children }: PrivateSectionCardProps) {
  const { t } = useTranslation();
  const hasValues = Object.values(form.values[section] ?? {}).some(Boolean);
  return (
    <InfoCard
      icon={icon}
      title={t(`account.${section}.title`)}
      text={t('account.profile.privateText')}
    >
      {children}
      {hasValues && (
        <Button
          label={t(`account.${section}.clear`)}
          variant="dangerText"
          isCompact
          onPress={() => form.clearSection(section)}
        />
      )}
    </InfoCard>
  );
}
