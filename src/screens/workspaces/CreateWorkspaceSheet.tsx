import { useTranslation } from 'react-i18next';

import { NameSheet } from '../../components/NameSheet';
import { useCall } from '../../hooks/useCall';
import { useNameForm } from '../../hooks/useNameForm';

interface CreateWorkspaceSheetProps {
  onCreated: (workspaceId: string) => void;
  onClose: () => void;
}

export function CreateWorkspaceSheet({ onCreated, onClose }: CreateWorkspaceSheetProps) {
  const { t } = useTranslation();
  const nameForm = useNameForm();
  const creation = useCall('createWorkspace', {
    onSuccess({ workspaceId }) {
      onClose();
      onCreated(workspaceId);
    },
  });
  return (
    <NameSheet
      title={t('workspaces.create.title')}
      message={t('workspaces.create.message')}
      confirmLabel={t('workspaces.create.submit')}
      nameForm={nameForm}
      field={{
        label: t('workspaces.create.name'),
        placeholder: t('workspaces.create.placeholder'),
      }}
      action={creation}
      onSubmit={(name) => creation.run({ name })}
      onClose={onClose}
    />
  );
}
