import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { workspaceContracts } from '../../../core/contracts/workspaces';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';
import { useCall } from '../../hooks/useCall';

interface CreateWorkspaceSheetProps {
  onCreated: (workspaceId: string) => void;
  onClose: () => void;
}

export function CreateWorkspaceSheet({ onCreated, onClose }: CreateWorkspaceSheetProps) {
  const { t } = useTranslation();
  const creation = useCall('createWorkspace', {
    onSuccess({ workspaceId }) {
      onClose();
      onCreated(workspaceId);
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(workspaceContracts.createWorkspace.input),
    defaultValues: { name: '' },
  });
  const submitName = handleSubmit((input) => creation.run(input));

  return (
    <ConfirmSheet
      title={t('workspaces.create.title')}
      message={t('workspaces.create.message')}
      confirmLabel={t('workspaces.create.submit')}
      action={{ ...creation, retry: submitName }}
      onConfirm={submitName}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('workspaces.create.name')}
        placeholder={t('workspaces.create.placeholder')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </ConfirmSheet>
  );
}
