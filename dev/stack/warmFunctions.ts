import pLimit from 'p-limit';

import { getStackAddresses } from './environment';
import { STANDALONE_CALLS } from '../../core/contracts/callPaths';

/** The emulator starts a process for each function at its first request, which takes over a second. */
export async function warmFunctions(): Promise<void> {
  const { functionsUrl } = getStackAddresses();
  await pLimit(2).map(['health', 'devSignIn', 'api', 'files', ...STANDALONE_CALLS], (name) =>
    fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' }),
  );
}
