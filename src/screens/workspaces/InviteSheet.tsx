import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RolePicker } from './RolePicker';
import { emailSchema } from '../../../core/schemas/fields';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { useMembership } from '../../hooks/useSession';
import { useInvitation } from '../../hooks/workspaces/useInvitation';

const kindSchema = z.enum(['member', 'admin', 'guest']);
const inviteFormSchema = z.object({ email: emailSchema, kind: kindSchema });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { workspaceId } = useMembership();
  const invitation = useInvitation(onClose);
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', kind: 'member' as const },
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const isGuest = kindField.value === 'guest';

  function sendInvitation({ email, kind }: z.infer<typeof inviteFormSchema>): void {
    invitation.run({ workspaceId, email, role: kind === 'admin' ? 'admin' : 'member', isGuest });
  }

  return (
    <FormSheet
      title={t('workspaces.invite.action')}
      confirmLabel={t(isGuest ? 'workspaces.invite.addGuest' : 'workspaces.invite.submit')}
      form={form}
      action={invitation}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        hint={t(isGuest ? 'workspaces.invite.guestHint' : 'workspaces.invite.hint')}
        autoComplete="off"
        autoFocus
        onSubmitEditing={form.handleSubmit(sendInvitation)}
      />
      <RolePicker
        kinds={kindSchema.options}
        value={kindField.value}
        onChange={kindField.onChange}
      />
    </FormSheet>
  );
}
