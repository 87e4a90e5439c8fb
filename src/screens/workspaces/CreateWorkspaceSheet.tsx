import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { workspaceContracts } from '../../../core/contracts/workspaces';
import { FormSheet } from '../../components/FormSheet';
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
  const form = useForm({
    resolver: zodResolver(workspaceContracts.createWorkspace.input),
    defaultValues: { name: '' },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('workspaces.create.title')}
      message={t('workspaces.create.message')}
      confirmLabel={t('workspaces.create.submit')}
      form={form}
      action={creation}
      onSubmit={creation.run}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('workspaces.create.name')}
        placeholder={t('workspaces.create.placeholder')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(creation.run)}
      />
    </FormSheet>
  );
}
