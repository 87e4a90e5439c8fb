import type { RunEvidence } from './auditRun';
import type { ReceivedMail } from './mailSink';
import { getPendingIds } from '../../core/engine/selectors';
import type { Notice, NoticeType } from '../../core/schemas/notice';

/** The audited notice types, with the words by which a mail shows each. */
const MAIL_PHRASES = {
  approval_required: 'asks you to review',
  signature_required: 'asks you to sign',
  declined: 'declined to sign',
  completed: 'signed and completed',
} satisfies Partial<Record<NoticeType, string>>;
/** A reader gets these once for a document, and they stay true. */
const FINAL_TYPES: string[] = ['declined', 'completed'];

/** A notice that has become untrue may be left out. Every other one must have arrived. */
export function auditMessages(evidence: RunEvidence): string[] {
  const { outbox, deliveries } = evidence.store;
  return [
    ...auditMail(evidence),
    ...auditRepeats(evidence),
    ...auditPushes(evidence),
    ...[...outbox, ...deliveries].map(({ id }) => `Undelivered record: ${id}`),
  ];
}

/** A mail has one section for each document, which starts with its title and holds its link. */
function listMailedNotices({ to, text }: ReceivedMail) {
  return text.split(/^(?=Document \d+)/m).flatMap((section) => {
    const documentId = /\/documents\/(\w+)/.exec(section)?.[1];
    return Object.entries(MAIL_PHRASES)
      .filter(([, phrase]) => section.includes(phrase))
      .map(([type]) => ({ type, key: `${documentId} ${type} to ${to}` }));
  });
}

function listLastingNotices({ store }: RunEvidence): Notice[] {
  const pendingIds = new Map(store.documentStates.map((state) => [state.id, getPendingIds(state)]));
  return store.notices.filter(
    ({ type, documentId, userId }) =>
      FINAL_TYPES.includes(type) ||
      (type in MAIL_PHRASES && pendingIds.get(documentId)?.includes(userId)),
  );
}

function auditMail(evidence: RunEvidence): string[] {
  const { store, mails } = evidence;
  const emails = new Map(store.users.map(({ id, email }) => [id, email]));
  const getKey = ({ documentId, type, userId }: Notice) =>
    `${documentId} ${type} to ${emails.get(userId)}`;
  const storedKeys = new Set(store.notices.map(getKey));
  const mailedKeys = new Set(mails.flatMap(listMailedNotices).map(({ key }) => key));
  return [
    ...listLastingNotices(evidence)
      .map(getKey)
      .filter((key) => !mailedKeys.has(key))
      .map((key) => `Missing mail: ${key}`),
    ...[...mailedKeys]
      .filter((key) => !storedKeys.has(key))
      .map((key) => `Unexpected mail: ${key}`),
  ];
}

/** A later digest may repeat a notice only if the process that first sent it has been killed. */
function auditRepeats({ mails }: RunEvidence): string[] {
  const lastIndexBySender = new Map(mails.map(({ from }, index) => [from, index]));
  const senderByKey = new Map<string, string>();
  const problems: string[] = [];
  for (const [index, mail] of mails.entries()) {
    for (const { key } of listMailedNotices(mail).filter(({ type }) =>
      FINAL_TYPES.includes(type),
    )) {
      const earlierSender = senderByKey.get(key);
      const isSenderAlive = earlierSender && Number(lastIndexBySender.get(earlierSender)) >= index;
      if (isSenderAlive) problems.push(`Repeated mail: ${key}`);
      senderByKey.set(key, mail.from);
    }
  }
  return problems;
}

/** A digest's push names no document, and a push has no id by which to drop a repeat. */
function auditPushes(evidence: RunEvidence): string[] {
  const { store, pushes } = evidence;
  const comments = store.notices.filter(({ type }) => type === 'commented');
  const wasPushed = ({ userId, documentTitle, createdAt }: Notice) =>
    pushes.some(
      (push) =>
        push.userId === userId &&
        push.sentAt >= createdAt &&
        (push.body === documentTitle || push.body.endsWith(' documents')),
    );
  return [...listLastingNotices(evidence), ...comments]
    .filter((notice) => !wasPushed(notice))
    .map(({ id }) => `Missing push: ${id}`);
}
