import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DrawingRow } from '../marks/DrawingRow';

const LINKS = [
  { screen: 'Profile', name: 'profile', icon: 'person-outline' },
  { screen: 'Devices', name: 'devices', icon: 'key-outline' },
  { screen: 'Security', name: 'security', icon: 'shield-checkmark-outline' },
] as const;

/** The screens about the user's own account, which need no workspace. */
export function AccountLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('account.sections.account')}>
      <Card isList>
        {LINKS.map(({ screen, name, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`account.${name}.title`)}
            subtitle={t(`account.${name}.summary`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <DrawingRow />
      </Card>
    </Section>
  );
}
