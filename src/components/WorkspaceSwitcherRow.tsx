import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { useMembership } from '../hooks/useSession';
import { useWaitingCounts } from '../hooks/workspaces/useWaitingCounts';

/** Names the open workspace, and counts what waits in the others. */
export function WorkspaceSwitcherRow(props: { icon?: IconName; onPress: () => void }) {
  const { t } = useTranslation();
  const { totalBadge } = useWaitingCounts();
  return (
    <ListRow
      {...props}
      title={useMembership().workspaceName}
      subtitle={t('common.switchWorkspace')}
      trailing={totalBadge === null ? undefined : <Badge count={totalBadge} />}
    />
  );
}
