import { readSheet } from 'read-excel-file/node';

import type { Team } from './team';
import type { CallInput } from '../../core/contracts';
import { SECOND_MS } from '../../core/durations';
import { fetchFileUrl } from '../../dev/client/postCallable';

/** A date cell is a floating-point number of days, which the reader rounds down. */
function roundDate(value: unknown): unknown {
  if (!(value instanceof Date)) return value;
  return new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
}

/** The register's rows, keyed by column header. A date cell's local time is read as UTC. */
export async function parseRegister(bytes: Buffer): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readSheet(bytes);
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, roundDate(cells[index])])),
  );
}

export async function downloadRegister(
  { owner, workspaceId }: Team,
  criteria: Omit<CallInput<'getRegisterUrl'>, 'workspaceId'>,
  user = owner,
) {
  const { url } = await user.call('getRegisterUrl', { workspaceId, ...criteria });
  return parseRegister(Buffer.from(await (await fetchFileUrl(url)).arrayBuffer()));
}
