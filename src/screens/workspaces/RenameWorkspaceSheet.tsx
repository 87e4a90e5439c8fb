import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../components/NameSheet';
import { useCall } from '../../hooks/useCall';
import { useNameForm } from '../../hooks/useNameForm';
import { useMembership } from '../../hooks/useSession';

export function RenameWorkspaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = useMembership();
  const nameForm = useNameForm(workspaceName);
  const renaming = useCall('renameWorkspace', { onSuccess: onClose });
  return (
    <NameSheet
      title={t('continuity.workspace.rename')}
      message={t('continuity.workspace.renameMessage')}
      confirmLabel={t('common.save')}
      nameForm={nameForm}
      field={{ label: t('workspaces.create.name') }}
      action={renaming}
      onSubmit={(name) => renaming.run({ workspaceId, name })}
      onClose={onClose}
    />
  );
}
