import { GUEST_NOTICE_STRINGS } from './guestNoticeStrings';
import { NOTICE_STRINGS } from './noticeStrings';
import { type MailBlock, renderMail } from './renderMail';
import { getDocumentLink, getMembersLink, getRecipientLink } from '../../../core/links';
import type { PushMessage } from '../../../core/pushGateway';
import type { Language } from '../../../core/schemas/fields';
import { ACTION_NOTICE_TYPES, type Notice } from '../../../core/schemas/notice';
import type { MessageOfKind } from '../../../core/schemas/outbox';
import type { User } from '../../../core/schemas/user';
import type { Membership } from '../../../core/schemas/workspace';
import { createTranslator, type Translate } from '../i18n/createTranslator';
import { formatMailTime } from '../i18n/formatMailTime';
import type { Mail } from '../server/parts';

type NoticeMessage = MessageOfKind<'notice'>;
/** One reader's notices, oldest first. */
export type NoticeMessages = [NoticeMessage, ...NoticeMessage[]];
export type MailReader = Membership & Pick<User, 'language' | 'timeZone'>;

/** Keeps a digest at a size that mail servers accept. */
const MAX_LISTED_DOCUMENTS = 200;

/** What happened, and to which document or to how many. It serves as a push and as a mail's subject. */
export function summarizeNotices(language: Language, messages: NoticeMessages): PushMessage {
  const t = createTranslator(NOTICE_STRINGS, language);
  const notices = messages.map(({ notice }) => notice);
  const latest = notices.at(-1) ?? messages[0].notice;
  const count = new Set(notices.map(({ documentId }) => documentId)).size;
  if (count === 1) return { title: t(`label.${latest.type}`), body: latest.documentTitle };

  const isOneType = notices.every(({ type }) => type === latest.type);
  return {
    title: t(`label.${isOneType ? latest.type : 'mixed'}`),
    body: t('documents', { count }),
  };
}

/** One notice is a letter with a button. Several are a list, with a link for each. */
export function renderNoticeMail(
  appUrl: string,
  reader: MailReader,
  messages: NoticeMessages,
): Mail {
  const { email, language, workspaceName } = reader;
  const t = createTranslator(reader.isGuest ? GUEST_NOTICE_STRINGS : NOTICE_STRINGS, language);
  const { title, body } = summarizeNotices(language, messages);
  const subject = t('subject', { title, body, workspaceName });
  const blocks: MailBlock[] = [];

  if (messages.length === 1) {
    const [message] = messages;
    const { documentId } = message.notice;
    const url = getReaderLink(appUrl, reader, documentId);
    blocks.push({ type: 'heading', text: body }, ...describeNotice(t, reader, message));
    blocks.push({
      type: 'link',
      text: t(documentId === null ? 'openMembers' : 'openDocument'),
      url,
    });
  } else {
    blocks.push({ type: 'heading', text: subject }, ...listDocuments(t, appUrl, reader, messages));
    blocks.push({ type: 'link', text: t('openApp'), url: appUrl });
  }

  if (messages.some(({ notice }) => notice.type === 'completed'))
    blocks.push({ type: 'footnote', text: t('keepHashes') });
  blocks.push({
    type: 'footnote',
    text: t('footer', { name: reader.fullName, email, workspaceName }),
  });
  return renderMail({ to: email, language, subject, blocks });
}

function getReaderLink(appUrl: string, reader: MailReader, documentId: string | null): string {
  if (documentId === null) return getMembersLink(appUrl);
  return reader.isGuest || reader.status === 'invited'
    ? getRecipientLink(appUrl, documentId, reader)
    : getDocumentLink(appUrl, documentId);
}

/** Each document once, followed by its notices. */
function listDocuments(
  t: Translate<typeof NOTICE_STRINGS.en>,
  appUrl: string,
  reader: MailReader,
  messages: NoticeMessages,
): MailBlock[] {
  const titles = new Map(messages.map(({ notice }) => [notice.documentId, notice.documentTitle]));
  const blocks = [...titles]
    .slice(0, MAX_LISTED_DOCUMENTS)
    .flatMap(([documentId, title]): MailBlock[] => [
      { type: 'item', text: title, url: getReaderLink(appUrl, reader, documentId) },
      ...messages
        .filter(({ notice }) => notice.documentId === documentId)
        .flatMap((message) => describeNotice(t, reader, message)),
    ]);
  const count = titles.size - MAX_LISTED_DOCUMENTS;
  if (count > 0) blocks.push({ type: 'paragraph', text: t('unlisted', { count }) });
  return blocks;
}

function formatActorName(t: Translate<typeof NOTICE_STRINGS.en>, notice: Notice): string {
  const { actorName: name, actorOnBehalfOf } = notice;
  if (actorOnBehalfOf) return t('delegateName', { name, delegator: actorOnBehalfOf.fullName });
  return notice.isActorGuest ? t('guestName', { name }) : name;
}

function describeNotice(
  t: Translate<typeof NOTICE_STRINGS.en>,
  reader: MailReader,
  { notice, sha256, auditHead }: NoticeMessage,
): MailBlock[] {
  const { type, detail, deadline, recipientOnBehalfOf } = notice;
  const name = formatActorName(t, notice);
  const blocks: MailBlock[] = [
    {
      type: 'paragraph',
      text: t(`sentence.${type}`, { name, workspaceName: reader.workspaceName }),
    },
  ];
  if (recipientOnBehalfOf)
    blocks.push({
      type: 'paragraph',
      text: t('actingFor', { name: recipientOnBehalfOf.fullName }),
    });
  if (detail) blocks.push({ type: 'quote', text: detail });
  if (deadline !== null && ACTION_NOTICE_TYPES.includes(type))
    blocks.push({
      type: 'paragraph',
      text: t('deadline', { time: formatMailTime(deadline, reader) }),
    });
  if (type === 'copy_ready' && sha256)
    blocks.push({ type: 'hash', text: t('fileHash', { hash: sha256 }) });
  if (type === 'completed' && sha256) {
    blocks.push({ type: 'hash', text: t('fileHash', { hash: sha256 }) });
    blocks.push({ type: 'hash', text: t('chainHash', auditHead) });
  }
  return blocks;
}
