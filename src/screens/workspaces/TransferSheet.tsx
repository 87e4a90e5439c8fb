import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RemovalPreview } from './RemovalPreview';
import { workspaceContracts } from '../../../core/contracts/workspaces';
import type { FormerMember } from '../../../core/schemas/workspace';
import { FormSheet } from '../../components/FormSheet';
import { MemberField } from '../../components/MemberField';
import { useCall } from '../../hooks/useCall';
import { showToast } from '../../stores/toastStore';

export function TransferSheet({
  formerMember,
  onClose,
}: {
  formerMember: FormerMember;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { workspaceId, userId: fromUserId, fullName } = formerMember;
  const form = useForm({
    resolver: zodResolver(workspaceContracts.transferDocuments.input),
    defaultValues: { workspaceId, fromUserId, toUserId: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'toUserId' });
  const transfer = useCall('transferDocuments', {
    onSuccess() {
      showToast(t('continuity.succession.started'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('continuity.succession.title', { name: fullName })}
      message={t('continuity.succession.message')}
      confirmLabel={t('continuity.succession.confirm')}
      form={form}
      action={transfer}
      onSubmit={transfer.run}
      onClose={onClose}
    >
      <RemovalPreview person={formerMember} counts={['owned']} />
      <MemberField
        label={t('continuity.succession.successor')}
        hint={t('continuity.succession.successorHint')}
        userId={field.value}
        excludedUserIds={[]}
        onChange={field.onChange}
        error={fieldState.invalid ? t('validation.required') : undefined}
      />
    </FormSheet>
  );
}
