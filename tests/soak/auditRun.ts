import type { Firestore } from 'firebase-admin/firestore';

import { auditMessages } from './auditMessages';
import type { ReceivedMail } from './mailSink';
import type { DocumentLedger } from './playScenario';
import type { SentPush } from './soakParts';
import { verifyAuditChain } from '../../core/audit/verifyChain';
import type { CollectionName, RecordOf } from '../../core/collections';
import { SYSTEM_USER_ID } from '../../core/schemas/auditEvent';
import type { NoticeType } from '../../core/schemas/notice';
import { verifyDocumentSignature } from '../../core/signing/documentSignature';
import { listChunkIds } from '../../functions/src/files/fileStore';
import { hashBytes } from '../../functions/src/files/hashBytes';

const AUDITED_COLLECTIONS = [
  'auditEvents',
  'deliveries',
  'documentStates',
  'fileChunks',
  'files',
  'notices',
  'outbox',
  'rounds',
  'signatures',
  'users',
] as const satisfies CollectionName[];

type StoreSnapshot = { [Name in (typeof AUDITED_COLLECTIONS)[number]]: RecordOf<Name>[] };

/** The store at the end of a run, and what was observed outside it. */
export interface RunEvidence {
  store: StoreSnapshot;
  ledgers: DocumentLedger[];
  /** The first copy of each Message-ID, in order of arrival. */
  mails: ReceivedMail[];
  pushes: SentPush[];
  /** All that the function processes have printed. */
  log: string;
}

const TURN_NOTICE_ROLES: Partial<Record<NoticeType, string>> = {
  approval_required: 'coordinator',
  signature_required: 'signer',
};
/** A title, an address, or base64 JSON as in tokens and file URLs. `\b` skips the inside of a random id. */
const SENSITIVE_PATTERN = /Document \d+|@example\.com|\beyJ[\w-]{20,}/g;

export async function readStoreSnapshot(db: Firestore): Promise<StoreSnapshot> {
  const entries = [];
  for (const name of AUDITED_COLLECTIONS) {
    const { docs } = await db.collection(name).get();
    entries.push([name, docs.map((snapshot) => snapshot.data())]);
  }
  return Object.fromEntries(entries) as StoreSnapshot;
}

/** One line for each thing that was lost, repeated or damaged. */
export function auditRun(evidence: RunEvidence): string[] {
  const audits = [
    auditDocuments,
    auditActions,
    auditChains,
    auditSignatures,
    auditTurns,
    auditMessages,
    auditFiles,
    auditLog,
  ];
  return audits.flatMap((audit) => audit(evidence));
}

/** The elements of `keys` that are left after removing one for each element of `removedKeys`. */
function subtractMultiset(keys: string[], removedKeys: string[]): string[] {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  for (const key of removedKeys) counts.set(key, (counts.get(key) ?? 0) - 1);
  return [...counts].flatMap(([key, count]) => Array.from({ length: count }, () => key));
}

function compareMultisets(name: string, expected: string[], actual: string[]): string[] {
  return [
    ...subtractMultiset(expected, actual).map((key) => `Missing ${name}: ${key}`),
    ...subtractMultiset(actual, expected).map((key) => `Unexpected ${name}: ${key}`),
  ];
}

function auditDocuments({ store, ledgers }: RunEvidence): string[] {
  return compareMultisets(
    'document',
    ledgers.map(({ documentId, finalStatus, sha256 }) => `${documentId} ${finalStatus} ${sha256}`),
    store.documentStates.map(({ id, status, file }) => `${id} ${status} ${file?.sha256}`),
  );
}

function auditActions({ store, ledgers }: RunEvidence): string[] {
  // An upload has no request id, so a resent one is logged again. `auditDocuments` checks its result.
  const events = store.auditEvents.filter(
    ({ userId, action }) => userId !== SYSTEM_USER_ID && action !== 'file_uploaded',
  );
  return compareMultisets(
    'action',
    ledgers.flatMap(({ documentId, actions }) =>
      actions.map(({ userId, action }) => `${documentId} ${action} by ${userId}`),
    ),
    events.map(({ documentId, userId, action }) => `${documentId} ${action} by ${userId}`),
  );
}

function auditChains({ store }: RunEvidence): string[] {
  return store.documentStates.flatMap(({ id, auditHead }) => {
    const events = store.auditEvents.filter(({ documentId }) => documentId === id);
    const isWhole =
      verifyAuditChain(events, auditHead).isIntact && events.length === auditHead.sequence;
    return isWhole ? [] : `Broken chain: ${id}`;
  });
}

function auditSignatures({ store: { signatures, auditEvents, users } }: RunEvidence): string[] {
  const publicKeys = new Map(users.map(({ id, publicKey }) => [id, publicKey]));
  const invalidSignatures = signatures.filter(
    (record) =>
      record.publicKey !== publicKeys.get(record.userId) || !verifyDocumentSignature(record),
  );
  const signedEvents = auditEvents.filter(({ action }) => action === 'signed');
  return [
    ...invalidSignatures.map(({ id }) => `Invalid signature: ${id}`),
    ...compareMultisets(
      'signature',
      signedEvents.map(({ documentId, sha256, detail }) => `${documentId} ${sha256} ${detail}`),
      signatures.map(({ documentId, sha256, signature }) => `${documentId} ${sha256} ${signature}`),
    ),
  ];
}

function auditTurns({ store, ledgers }: RunEvidence): string[] {
  return compareMultisets(
    'notice',
    ledgers.flatMap(({ documentId, turns }) =>
      turns.map(({ userId, role }) => `${documentId} to ${role} ${userId}`),
    ),
    store.notices
      .filter(({ type }) => TURN_NOTICE_ROLES[type])
      .map(
        ({ documentId, type, userId }) => `${documentId} to ${TURN_NOTICE_ROLES[type]} ${userId}`,
      ),
  );
}

function auditLog({ log }: RunEvidence): string[] {
  return [...log.matchAll(SENSITIVE_PATTERN)].map(([value]) => `Logged value: ${value}`);
}

function auditFiles({ store }: RunEvidence): string[] {
  const chunks = new Map(store.fileChunks.map(({ id, bytes }) => [id, bytes]));
  const chunkCounts = new Map(store.files.map(({ id, chunkCount }) => [id, chunkCount]));
  const attachedFiles = [...store.documentStates, ...store.rounds]
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      ...file,
      chunkIds: listChunkIds(file.fileId, chunkCounts.get(file.fileId) ?? 0),
    }));
  const damagedFiles = attachedFiles.filter(
    ({ chunkIds, sha256 }) =>
      hashBytes(Buffer.concat(chunkIds.flatMap((id) => chunks.get(id) ?? []))) !== sha256,
  );
  return [
    ...damagedFiles.map(({ fileId }) => `Damaged file: ${fileId}`),
    ...compareMultisets(
      'chunk',
      attachedFiles.flatMap(({ chunkIds }) => chunkIds),
      [...chunks.keys()],
    ),
  ];
}
