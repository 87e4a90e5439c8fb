import { useTranslation } from 'react-i18next';

import { workspaceContracts } from '../../../core/contracts/workspaces';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useCall } from '../../hooks/useCall';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useMembership } from '../../hooks/useSession';

export function RenameWorkspaceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = useMembership();
  const renaming = useCall('renameWorkspace', { onSuccess: onClose });
  const { form } = useRecordForm(workspaceContracts.renameWorkspace.input, {
    workspaceId,
    name: workspaceName,
  });

  function saveName({ name }: { name: string }): void {
    if (name === workspaceName) onClose();
    else renaming.run({ workspaceId, name });
  }

  return (
    <FormSheet
      title={t('continuity.workspace.rename')}
      message={t('continuity.workspace.renameMessage')}
      confirmLabel={t('common.save')}
      form={form}
      action={renaming}
      onSubmit={saveName}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('workspaces.create.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(saveName)}
      />
    </FormSheet>
  );
}
