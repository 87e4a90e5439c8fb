import { useTranslation } from 'react-i18next';

import { INFO_PAGES } from './infoPages';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function InfoLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('account.sections.information')}>
      <Card isList>
        {INFO_PAGES.map(({ screen, titleKey, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            tone="neutral"
            title={t(titleKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
