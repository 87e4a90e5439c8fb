import { getStackAddresses } from './environment';
import { SetupError } from './prerequisites';

export function isStackRunning(): Promise<boolean> {
  return fetch(`${getStackAddresses().functionsUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function assertStackRunning(): Promise<void> {
  if (!(await isStackRunning()))
    throw new SetupError('The server is not running: start "npm run dev" first.');
}
