import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';

const FACTS = [
  { key: 'exact', icon: 'finger-print-outline' },
  { key: 'local', icon: 'phone-portrait-outline' },
  { key: 'private', icon: 'lock-closed-outline' },
] as const;

export function CheckFileIntro() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('exporting.check.introTitle')}
        message={t('exporting.check.introMessage')}
      />
      <Card isList>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`exporting.check.facts.${key}.title`)}
            subtitle={t(`exporting.check.facts.${key}.message`)}
          />
        ))}
      </Card>
    </>
  );
}
