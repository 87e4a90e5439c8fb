import { afterAll, expect, it } from 'vitest';

import { verifyAuditChain } from '../../core/audit/verifyChain';
import { startIsolatedServer } from '../support/isolatedServer';
import { countOutcomes } from '../support/outcomes';
import { createParallelStep } from '../support/routes';
import { createTeam } from '../support/team';

const server = await startIsolatedServer();
afterAll(() => server.close());
const team = await createTeam(
  Array.from({ length: 50 }, (_, index) => `Signer ${index}`),
  server,
);

it('fifty signatures beside a hundred opens all succeed', async () => {
  const signers = team.members;
  const documentId = await team.sendDocument([
    createParallelStep(...signers.map((signer) => ['signer', signer] as const)),
  ]);
  const inputs = await Promise.all(
    signers.map((signer) => signer.prepareAction(documentId, 'sign')),
  );

  const outcomes = await countOutcomes([
    ...[...signers, ...signers].map((reader) =>
      Promise.all([
        reader.call('logView', { documentId, pairsWithDownload: true }),
        reader.downloadFile(documentId),
      ]),
    ),
    ...signers.map((signer, index) => signer.call('act', inputs[index])),
  ]);

  expect(outcomes).toEqual({ success: 150 });
  const { status, auditHead } = await team.readState(documentId);
  expect(status).toBe('signed');
  const events = await team.listRecords('auditEvents', documentId);
  expect(verifyAuditChain(events, auditHead).isIntact).toBe(true);
});
