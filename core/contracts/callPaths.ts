import type { CallName } from '.';

/** Calls that are deployed as functions of their own. The others share the warm instances of `api`. */
export const STANDALONE_CALLS: readonly string[] = [
  'requestCode',
  'verifyCode',
  'getUploadUrl',
  'getFileUrl',
  'sendDocument',
  'act',
  'logView',
] satisfies CallName[];

/** The path of a call below the functions' base URL. */
export function getCallPath(name: CallName): string {
  return STANDALONE_CALLS.includes(name) ? name : `api/${name}`;
}
