// Replaces the services that reach the network with ones that answer from a recorded store.
import { jest } from '@jest/globals';
import { fetch } from 'expo/fetch';

import { createNativeResponse } from './nativeResponse';
import type { FieldFilter, QuerySpec } from '../../../core/queries/querySpec';
import { getRoundId } from '../../../core/schemas/document';
import { signOutUser, subscribeToUserId } from '../../../src/services/authService';
import { getBackend } from '../../../src/services/backend';
import { callServer } from '../../../src/services/callService';
import { subscribeToList } from '../../../src/services/listService';
import { fetchRecords, subscribeToRecord } from '../../../src/services/recordService';
import { useSessionStore } from '../../../src/stores/sessionStore';
import type recordedStore from '../../stores/format-1.json';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('firebase/firestore', () => ({}));
jest.mock('../../../src/services/authService', () => ({
  signOutUser: jest.fn(),
  subscribeToSignInTime: jest.fn(),
  subscribeToUserId: jest.fn(),
}));
jest.mock('../../../src/services/backend', () => ({ getBackend: jest.fn() }));
jest.mock('../../../src/services/callService', () => ({ callServer: jest.fn() }));
jest.mock('../../../src/services/listService', () => ({ subscribeToList: jest.fn() }));
jest.mock('../../../src/services/networkService', () => ({ subscribeToNetwork: jest.fn() }));
jest.mock('../../../src/services/recordService', () => ({
  fetchRecords: jest.fn(),
  subscribeToRecord: jest.fn(),
  updateRecord: jest.fn(),
}));

export const APP_URL = 'https://sign.example.com';

type Store = typeof recordedStore;

/** Applies the equality and membership filters, which decide whose records a list holds. */
function findRecords(store: Store, { collection, filters }: QuerySpec) {
  function matchesFilter(record: object, [field, operator, value]: FieldFilter): boolean {
    if (operator === 'array-contains') return record[field].includes(value);
    return operator !== '==' || record[field] === value;
  }
  return store[collection].filter((record) =>
    filters.every((filter) => matchesFilter(record, filter)),
  );
}

function findRecord(store: Store, path: string) {
  const [collection, ...idParts] = path.split('/');
  return store[collection].find(({ id }) => id === idParts.join('/')) ?? null;
}

export function simulateServer(store: Store): void {
  jest.mocked(fetchRecords).mockImplementation(async (spec) => findRecords(store, spec));
  jest.mocked(subscribeToRecord).mockImplementation((path, { onData }) => {
    onData(findRecord(store, path));
    return jest.fn();
  });
  jest.mocked(subscribeToList).mockImplementation((spec, _pageSize, { onData }) => {
    onData({ items: findRecords(store, spec), hasMore: false });
    return { loadMore: jest.fn(), unsubscribe: jest.fn() };
  });

  const handlers = {
    getFileUrl({ documentId, round }) {
      const { file } =
        findRecord(store, `rounds/${getRoundId(documentId, round)}`) ??
        findRecord(store, `documentStates/${documentId}`);
      return { url: `fileChunks/${file.fileId}_0`, sha256: file.sha256, serverTime: Date.now() };
    },
    getSignerKeys: () => ({ keys: store.signingKeys }),
    searchDocuments: () => ({ rows: store.documents, nextCursor: null }),
  };
  jest.mocked(callServer).mockImplementation(async (name, input) => handlers[name]?.(input));
  jest.mocked(fetch).mockImplementation(async (url) => {
    const bytes = new Uint8Array(Buffer.from(findRecord(store, url).bytes, 'base64'));
    return createNativeResponse([bytes], bytes.length);
  });
}

export function simulateSession(userId: string | null): void {
  useSessionStore.setState({ userId });
  jest.mocked(getBackend).mockReturnValue({ settings: { appUrl: APP_URL } });
  jest.mocked(subscribeToUserId).mockImplementation((onChange) => {
    onChange(userId);
    jest.mocked(signOutUser).mockImplementation(async () => onChange(null));
    return jest.fn();
  });
}
