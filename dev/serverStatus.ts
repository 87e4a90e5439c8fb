/** Metro and the server start together, so `npm run dev` tells the app through a file that Metro serves. */
export type ServerStatus = 'starting' | 'seeding' | 'ready';

export function getStatusFileName(portOffset: number): string {
  return `server-status-${portOffset}.txt`;
}
