import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Prevents the automatic screen lock during `work`, because a locked phone suspends JavaScript. */
export async function withScreenAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Android rejects both calls while the app has no activity, which must not fail the work.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await work();
  } finally {
    deactivateKeepAwake(tag).catch(() => undefined);
  }
}
