import pTimeout from 'p-timeout';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../core/durations';
import { createParserBomb, HOSTILE_PDFS } from '../support/hostilePdfs';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { createTeam, type Team } from '../support/team';

/** The PDF process is ended after 10 seconds of CPU time. */
const TIMEOUT_MS = 15 * SECOND_MS;
const MAX_MEMORY_GROWTH_BYTES = 256 * 1024 * 1024;

let server: IsolatedServer;
let team: Team;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam([], server);
});
afterAll(() => server.close());

/** The server runs in this process, which must hold no more than copies of the upload. */
async function measureUpload(documentId: string, bytes: Buffer) {
  const samples = [process.memoryUsage.rss()];
  const timer = setInterval(() => samples.push(process.memoryUsage.rss()), 5);
  const upload = pTimeout(team.owner.uploadFile(documentId, bytes), { milliseconds: TIMEOUT_MS });
  const outcome = await upload.catch((error: unknown) => error);
  clearInterval(timer);
  return { outcome, memoryGrowthBytes: Math.max(...samples) - samples[0] };
}

describe.each(
  Object.entries({ ...HOSTILE_PDFS, 'an endless cross-reference table': createParserBomb }),
)('an upload with %s', (_, createFile) => {
  let documentId: string;
  let result: Awaited<ReturnType<typeof measureUpload>>;
  beforeAll(async () => {
    const details = { workspaceId: team.workspaceId, title: 'Lease', kind: 'contract' } as const;
    ({ documentId } = await team.owner.call('createDraft', details));
    result = await measureUpload(documentId, createFile());
  });

  it('is refused within the caps on time and memory', () => {
    expect(result.outcome).toMatchObject({ code: 'pdf_damaged' });
    expect(result.memoryGrowthBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
  });

  it('leaves only the file of the next upload', async () => {
    await team.owner.uploadFile(documentId, await createPdf());
    expect(await team.listRecords('files', documentId)).toMatchObject([{ sweepAt: null }]);
  });
});
