import { renderMail } from './renderMail';
import type { MessageOfKind } from '../../../core/schemas/outbox';
import type { User } from '../../../core/schemas/user';
import { createTranslator } from '../i18n/createTranslator';
import { formatMailTime } from '../i18n/formatMailTime';
import type { Mail } from '../server/parts';

const STRINGS = {
  en: {
    subject: 'A new signing key was added to your account',
    heading: 'New signing key',
    added: 'The device “{{deviceName}}” can now sign in your name. Its key was added on {{time}}.',
    fingerprint: 'Key fingerprint:\n{{fingerprint}}',
    warning: 'If this was not you, revoke the key now and sign out everywhere.',
    open: 'Review your devices',
    footer: 'Security messages are sent even when e-mail notifications are off.',
  },
  ru: {
    subject: 'В ваш аккаунт добавлен новый ключ подписи',
    heading: 'Новый ключ подписи',
    added:
      'С устройства «{{deviceName}}» теперь можно подписывать от вашего имени. Ключ добавлен {{time}}.',
    fingerprint: 'Отпечаток ключа:\n{{fingerprint}}',
    warning: 'Если это были не вы, сразу отзовите ключ и выйдите на всех устройствах.',
    open: 'Проверить устройства',
    footer: 'Письма о безопасности приходят, даже если уведомления по почте отключены.',
  },
};

export function renderNewKeyMail(
  appUrl: string,
  { email, language, timeZone }: User,
  { deviceName, fingerprint, createdAt }: MessageOfKind<'new_key'>,
): Mail {
  const t = createTranslator(STRINGS, language);
  const time = formatMailTime(createdAt, { language, timeZone });
  return renderMail({
    to: email,
    language,
    subject: t('subject'),
    blocks: [
      { type: 'heading', text: t('heading') },
      { type: 'paragraph', text: t('added', { deviceName, time }) },
      { type: 'hash', text: t('fingerprint', { fingerprint }) },
      { type: 'paragraph', text: t('warning') },
      { type: 'link', text: t('open'), url: `${appUrl}/devices` },
      { type: 'footnote', text: t('footer') },
    ],
  });
}
