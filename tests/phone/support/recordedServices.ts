// Replaces the services that reach the network. They answer from recorded data, which the real engine changes.
import { jest } from '@jest/globals';
import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import { createNativeResponse } from './nativeResponse';
import { COMPARISON, FILE_TEXT, readStoredFile, RECORDS, SIGNED } from './recordedData';
import { applyAction } from '../../../core/engine/acting';
import { prepareCommit } from '../../../core/engine/commit';
import { attachFile, createDraftState, editPlan } from '../../../core/engine/drafting';
import { projectState } from '../../../core/engine/projections';
import { startRound } from '../../../core/engine/sending';
import { LIMITS } from '../../../core/limits';
import type { FieldFilter, QuerySpec } from '../../../core/queries/querySpec';
import { getRoundId } from '../../../core/schemas/document';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { signOutUser, subscribeToUserId } from '../../../src/services/authService';
import { getBackend } from '../../../src/services/backend';
import { callServer } from '../../../src/services/callService';
import { hashFileBytes } from '../../../src/services/fileService';
import { subscribeToList } from '../../../src/services/listService';
import {
  countRecords,
  fetchRecord,
  fetchRecords,
  subscribeToRecord,
} from '../../../src/services/recordService';
import { useSessionStore } from '../../../src/stores/sessionStore';

jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));
jest.mock('firebase/firestore', () => ({}));
jest.mock('../../../src/services/authService', () => ({
  signOutUser: jest.fn(),
  subscribeToSignInTime: jest.fn(),
  subscribeToUserId: jest.fn(),
}));
jest.mock('../../../src/services/backend', () => ({ getBackend: jest.fn() }));
jest.mock('../../../src/services/callService', () => ({ callServer: jest.fn() }));
jest.mock('../../../src/services/listService', () => ({ subscribeToList: jest.fn() }));
jest.mock('../../../src/services/networkService', () => {
  const { AppError } = jest.requireActual('../../../core/errors');
  return {
    createConnectionError: () => new AppError('connection_needed'),
    subscribeToNetwork: jest.fn(),
  };
});
jest.mock('../../../src/services/recordService', () => ({
  countRecords: jest.fn(),
  fetchRecord: jest.fn(),
  fetchRecords: jest.fn(),
  subscribeToRecord: jest.fn(),
  updateRecord: async () => undefined,
}));

export const APP_URL = 'https://sign.example.com';

let records = RECORDS;
/** What a download gets, by URL. Any other URL is the id of a recorded file. */
const responseBodies = new Map<string, Uint8Array>();
const listeners = new Set<() => void>();

/** Applies the equality and membership filters, which decide whose records a list holds. */
function findRecords({ collection, filters }: QuerySpec) {
  function matchesFilter(record: object, [field, operator, value]: FieldFilter): boolean {
    if (operator === 'array-contains') return record[field].includes(value);
    return operator !== '==' || record[field] === value;
  }
  return (records[collection] ?? []).filter((record) =>
    filters.every((filter) => matchesFilter(record, filter)),
  );
}

export function findRecord(collection: string, id: string) {
  return records[collection]?.find((record) => record.id === id) ?? null;
}

export function storeRecord(collection: string, record: { id: string }): void {
  const otherRecords = (records[collection] ?? []).filter(({ id }) => id !== record.id);
  records = { ...records, [collection]: [...otherRecords, record] };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  listener();
  return () => listeners.delete(listener);
}

/** Runs an engine function as `userId`, stores its result and informs the listeners. */
export function changeDocument(
  documentId: string,
  decide,
  userId = useSessionStore.getState().userId,
): void {
  const { fullName, position } = findRecord('users', userId);
  const command = { actor: { userId, fullName, position }, at: Date.now() };
  const commit = prepareCommit(decide(findRecord('documentStates', documentId), command), command);
  storeRecord('documentStates', commit.state);
  for (const event of commit.events) storeRecord('auditEvents', event);
  for (const { collection, record } of [...commit.records, ...projectState(commit.state)])
    storeRecord(collection, record);
  for (const listener of listeners) listener();
}

function serveJson(documentId: string, body: object) {
  responseBodies.set('json', new Uint8Array(Buffer.from(JSON.stringify(body))));
  return { url: 'json', sha256: findRecord('documentStates', documentId).file.sha256 };
}

const CALL_HANDLERS = {
  createDraft({ requestId: id, workspaceId, title, kind, folderId, counterparty }) {
    const fields = { id, workspaceId, title, kind, folderId, counterparty };
    changeDocument(id, (_state, command) => createDraftState(fields, command));
    return { documentId: id, uploadUrl: id };
  },
  sendDocument({ documentId, steps, deadline }) {
    changeDocument(documentId, (state, command) => editPlan(state, command, { steps, deadline }));
    changeDocument(documentId, (state, command) => startRound(state, command, records.memberships));
  },
  registerKey({ publicKey, deviceName }) {
    const { userId } = useSessionStore.getState();
    const key = { userId, publicKey, deviceName, createdAt: Date.now(), revokedAt: null };
    storeRecord('signingKeys', { ...key, id: getSigningKeyId(userId, publicKey) });
  },
  act({ comment = null, ...input }) {
    const signingKey = records.signingKeys.find(
      ({ publicKey }) => publicKey === input.signature?.publicKey,
    );
    changeDocument(input.documentId, (state, command) =>
      applyAction(state, command, { ...input, comment, signingKey }),
    );
  },
  getExportUrl: ({ documentId }) => ({ url: findRecord('documentStates', documentId).file.fileId }),
  getFileUrl({ documentId, round }) {
    const { fileId, sha256 } = (
      findRecord('rounds', getRoundId(documentId, round)) ??
      findRecord('documentStates', documentId)
    ).file;
    return { url: fileId, sha256, storedSha256: sha256, serverTime: Date.now() };
  },
  getComparisonUrl: ({ documentId }) => serveJson(documentId, COMPARISON),
  getTextUrl: ({ documentId }) => serveJson(documentId, FILE_TEXT),
  getMigrationStatus: () => ({ isMigrating: false }),
  getSignerKeys: () => ({ keys: records.signingKeys }),
  getStorageUsage: () => ({
    usedBytes: 0,
    limitBytes: LIMITS.workspaceStorageBytes,
    freeBytes: LIMITS.workspaceStorageBytes,
  }),
  listSignedCopies: () => ({ documents: [SIGNED], unsignedCount: 4, inaccessibleCount: 1 }),
  previewMemberRemoval: () => ({ isAwaitingCopy: false, heldCount: 1, ownedCount: 1 }),
  searchDocuments: () => ({ rows: records.documents, nextCursor: null }),
};

async function receiveUpload(this: File, documentId: string) {
  const bytes = await this.bytes();
  const reply = { sha256: await hashFileBytes(bytes), pageCount: 1 };
  const file = { ...reply, fileId: documentId, fileName: this.name, byteCount: bytes.length };
  responseBodies.set(file.fileId, bytes);
  changeDocument(documentId, (state, command) => attachFile(state, command, file));
  return { status: 200, body: JSON.stringify(reply) };
}

/** Starts again from the recorded data. */
export function simulateServer(): void {
  records = RECORDS;
  jest.mocked(getBackend).mockReturnValue({ settings: { appUrl: APP_URL } });
  jest.mocked(countRecords).mockImplementation(async (spec) => findRecords(spec).length);
  jest.mocked(fetchRecord).mockImplementation(async (collection, id) => findRecord(collection, id));
  jest.mocked(fetchRecords).mockImplementation(async (spec) => findRecords(spec));
  jest.mocked(subscribeToRecord).mockImplementation((path, { onData }) => {
    const [collection, ...idParts] = path.split('/');
    return subscribe(() => onData(findRecord(collection, idParts.join('/'))));
  });
  jest.mocked(subscribeToList).mockImplementation((spec, _pageSize, { onData }) => ({
    loadMore: jest.fn(),
    unsubscribe: subscribe(() => onData({ items: findRecords(spec), hasMore: false })),
  }));
  jest.mocked(callServer).mockImplementation(async (name, input) => CALL_HANDLERS[name]?.(input));
  jest.mocked(fetch).mockImplementation(async (url) => {
    const bytes = responseBodies.get(url) ?? readStoredFile(url);
    return createNativeResponse([bytes], bytes.length);
  });
  jest.spyOn(File.prototype, 'upload').mockImplementation(receiveUpload);
}

/** Has Auth report `userId` to the running app. */
export function emitUserId(userId: string | null): void {
  jest.mocked(subscribeToUserId).mock.lastCall[0](userId);
}

/** Sets who is signed in at the next launch. */
export function simulateSession(userId: string | null): Promise<void> {
  jest.mocked(signOutUser).mockImplementation(async () => emitUserId(null));
  jest.mocked(subscribeToUserId).mockImplementation((onChange) => {
    onChange(userId);
    return jest.fn();
  });
  return useSessionStore.setState({ userId });
}
