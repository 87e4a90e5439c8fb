import pLimit from 'p-limit';

import { getStackAddresses } from './environment';
import { STANDALONE_CALLS } from '../../core/contracts/callPaths';

/** The functions that the app calls when it opens a document. */
const DOCUMENT_FUNCTIONS = ['health', 'api', 'logView', 'getFileUrl', 'files'];

/**
 * The emulator starts a process for each concurrent request of a function, which takes over a
 * second. This starts those that `appCount` apps need to open a document at the same time.
 */
export async function warmFunctions(appCount = 1): Promise<void> {
  const { functionsUrl } = getStackAddresses();
  const names = new Set(['devSignIn', ...DOCUMENT_FUNCTIONS, ...STANDALONE_CALLS]);
  await pLimit(2).map(names, (name) => {
    const length = DOCUMENT_FUNCTIONS.includes(name) ? appCount : 1;
    return Promise.all(
      Array.from({ length }, () => fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' })),
    );
  });
}
