import { getStatusFileName, type ServerStatus } from '../serverStatus';

const POLL_INTERVAL_MS = 200;

/** Resolves once `npm run dev` has started the server and filled the demo workspace. */
export async function waitForServer(appUrl: string, portOffset: number): Promise<void> {
  async function fetchStatus(): Promise<ServerStatus> {
    const url = `${appUrl}/${getStatusFileName(portOffset)}`;
    return (await (await fetch(url, { cache: 'no-store' })).text()) as ServerStatus;
  }

  while ((await fetchStatus()) === 'starting')
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
