import { getAppAddresses } from './appAddresses';
import { getStatusFileName, type ServerStatus } from '../serverStatus';

const POLL_INTERVAL_MS = 200;

async function fetchStatus(): Promise<ServerStatus> {
  const { origin, portOffset } = getAppAddresses();
  const response = await fetch(`${origin}/${getStatusFileName(portOffset)}`, { cache: 'no-store' });
  return (await response.text()) as ServerStatus;
}

/** Resolves once `npm run dev` has left `status`. */
export async function waitWhileServerIs(status: ServerStatus): Promise<void> {
  // An export of this entry, which the tests use, is opened only once its server is ready.
  while (__DEV__ && (await fetchStatus()) === status)
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
