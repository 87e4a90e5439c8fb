import AsyncStorage from '@react-native-async-storage/async-storage';

import { toVersion1OfflineKey } from '../../core/format/offlineKeys';
import { useSessionStore } from '../stores/sessionStore';

const KEY_PREFIX = 'offline:';
/** The key of a list is its `QuerySpec` as JSON. */
const WORKSPACE_FILTER_PATTERN = /"workspaceId","==","([^"]+)"/;

function getStorageKey(key: string): string {
  return `${KEY_PREFIX}${useSessionStore.getState().userId}:${key}`;
}

export async function loadOfflineCopy<Data>(key: string): Promise<Data | null> {
  const json =
    (await AsyncStorage.getItem(getStorageKey(key))) ??
    (await AsyncStorage.getItem(getStorageKey(toVersion1OfflineKey(key))));
  return JSON.parse(json ?? 'null') as Data | null;
}

export async function saveOfflineCopy(key: string, data: unknown): Promise<void> {
  if (useSessionStore.getState().userId === null) return;
  // Storage holds about 5 MB. When it is full, the cache starts again from the lists in use.
  await AsyncStorage.setItem(getStorageKey(key), JSON.stringify(data)).catch(() =>
    clearOfflineCache(),
  );
}

export async function clearOfflineCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Deletes the lists of every workspace that is not in `activeWorkspaceIds`. */
export async function pruneOfflineCache(activeWorkspaceIds: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => {
      const workspaceId = WORKSPACE_FILTER_PATTERN.exec(key)?.[1];
      return workspaceId !== undefined && !activeWorkspaceIds.includes(workspaceId);
    }),
  );
}
