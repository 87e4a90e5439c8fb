import { useTranslation } from 'react-i18next';

import type { FormerMember } from '../../../core/schemas/workspace';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';

interface FormerMemberListProps {
  formerMembers: FormerMember[];
  onSelect: (formerMember: FormerMember) => void;
}

/** Those who have left, and whose documents have no owner yet. It ends with the heading of the list below it. */
export function FormerMemberList({ formerMembers, onSelect }: FormerMemberListProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('continuity.succession.section')}>
      <Card isList>
        {formerMembers.map((formerMember) => {
          const { id, fullName, transfer } = formerMember;
          return transfer ? (
            <ListRow
              key={id}
              icon="swap-horizontal-outline"
              title={fullName}
              subtitle={t('continuity.succession.transferring', {
                name: transfer.successor.fullName,
              })}
              trailing={<Spinner aria-label={t('common.loading')} />}
            />
          ) : (
            <ListRow
              key={id}
              icon="person-remove-outline"
              tone="warning"
              title={fullName}
              subtitle={t('continuity.succession.needsOwner')}
              needsConnection
              onPress={() => onSelect(formerMember)}
            />
          );
        })}
      </Card>
      <AppText role="heading" variant="section">
        {t('workspaces.members.filters.colleagues')}
      </AppText>
    </Section>
  );
}
