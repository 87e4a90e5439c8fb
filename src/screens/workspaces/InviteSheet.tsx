import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RolePicker } from './RolePicker';
import { workspaceContracts } from '../../../core/contracts/workspaces';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { useMembership } from '../../hooks/useSession';
import { useInvitation } from '../../hooks/workspaces/useInvitation';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId } = useMembership();
  const invitation = useInvitation(onClose);
  const form = useForm({
    resolver: zodResolver(workspaceContracts.inviteMember.input),
    defaultValues: { workspaceId, email: '', role: 'member' as const },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('workspaces.invite.action')}
      confirmLabel={t('workspaces.invite.submit')}
      form={form}
      action={invitation}
      onSubmit={invitation.run}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        hint={t('workspaces.invite.hint')}
        autoComplete="off"
        autoFocus
        onSubmitEditing={form.handleSubmit(invitation.run)}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
