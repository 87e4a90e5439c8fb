import { describe, expect, it } from 'vitest';

import { hashBytes } from '../../functions/src/files/hashBytes';
import {
  createRoute,
  expectRefusal,
  original,
  replacement,
  startFileFixture,
} from '../support/fileFixture';

const { team, owner, signer, colleague, recallAndReplace } = await startFileFixture();

describe('the file of a returned document', () => {
  it('stays the sent one for participants until the replacement is resent', async () => {
    const documentId = await recallAndReplace();
    expect(await signer.downloadFile(documentId)).toEqual(original);
    await owner.call('sendDocument', { documentId, steps: createRoute(signer) });
    expect(await signer.downloadFile(documentId)).toEqual(replacement);
  });

  it("is the one that a participant's view records, and not its unsent replacement", async () => {
    const documentId = await recallAndReplace();
    await signer.call('logView', { documentId });
    const events = await team.listRecords('auditEvents', documentId);
    expect(events.at(-1)).toMatchObject({ action: 'viewed', sha256: hashBytes(original) });
  });

  it('is the one that a view of its round records after a resend', async () => {
    const documentId = await recallAndReplace();
    await owner.call('sendDocument', { documentId, steps: createRoute(signer) });
    await signer.call('logView', { documentId, round: 1 });
    const events = await team.listRecords('auditEvents', documentId);
    expect(events.at(-1)).toMatchObject({ action: 'viewed', sha256: hashBytes(original) });
  });

  it('opens in a later round only for those who were on its own round', async () => {
    const documentId = await recallAndReplace();
    const steps = [...createRoute(signer), ...createRoute(colleague)];
    await owner.call('sendDocument', { documentId, steps });
    expect(await signer.downloadFile(documentId, 1)).toEqual(original);
    await expectRefusal(colleague.downloadFile(documentId, 1), 'document_access_denied');
  });
});
