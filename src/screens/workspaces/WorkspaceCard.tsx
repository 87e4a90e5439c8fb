import { useTranslation } from 'react-i18next';

import type { Membership } from '../../../core/schemas/workspace';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';

export function WorkspaceCard({
  membership,
  onPress,
}: {
  membership: Membership;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCurrent = useSession().membership?.id === membership.id;
  const role = t(`workspaces.roles.${membership.role}`);
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="briefcase-outline" size={48} />}
        title={membership.workspaceName}
        subtitle={isCurrent ? t('workspaces.current', { role }) : role}
        trailing={
          isCurrent ? <Icon name="checkmark-circle" size={24} color={colors.primary} /> : undefined
        }
        onPress={onPress}
      />
    </Card>
  );
}
