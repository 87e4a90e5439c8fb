import { renderMail } from './renderMail';
import type { MessageOfKind } from '../../../core/schemas/outbox';
import { createTranslator } from '../i18n/createTranslator';
import type { Mail } from '../server/parts';

const STRINGS = {
  en: {
    subject: '{{inviterName}} invites you to {{workspaceName}} on Quillane',
    heading: 'Join {{workspaceName}}',
    invitation:
      '{{inviterName}} invites you to this workspace on Quillane, where the team approves and signs its documents.',
    instruction: 'Sign in as {{email}} to accept or decline. You need no password.',
    open: 'Open Quillane',
    footer: 'If you did not expect this invitation, you can ignore it.',
  },
  ru: {
    subject: '{{inviterName}} приглашает вас в пространство «{{workspaceName}}» в Quillane',
    heading: 'Приглашение в «{{workspaceName}}»',
    invitation:
      '{{inviterName}} приглашает вас в это пространство Quillane, где команда согласует и подписывает документы.',
    instruction:
      'Чтобы принять или отклонить приглашение, войдите с адресом {{email}}. Пароль не нужен.',
    open: 'Открыть Quillane',
    footer: 'Если вы не ждали приглашения, ничего делать не нужно.',
  },
};

export function renderInvitationMail(
  appUrl: string,
  { email, language, inviterName, workspaceName }: MessageOfKind<'invitation'>,
): Mail {
  const t = createTranslator(STRINGS, language);
  return renderMail({
    to: email,
    language,
    subject: t('subject', { inviterName, workspaceName }),
    blocks: [
      { type: 'heading', text: t('heading', { workspaceName }) },
      { type: 'paragraph', text: t('invitation', { inviterName }) },
      { type: 'paragraph', text: t('instruction', { email }) },
      { type: 'link', text: t('open'), url: `${appUrl}/workspaces` },
      { type: 'footnote', text: t('footer') },
    ],
  });
}
