import { afterEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { sendDueMessages } from '../../functions/src/outbox/sendDueMessages';
import { MAX_INLINE_DOCUMENTS } from '../../functions/src/server/deferCleanup';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import {
  processDueSuccessions,
  SUCCESSION_LEASE_MS,
} from '../../functions/src/workspaces/succession';
import { createDeparture } from '../support/departure';

const SCHEDULED_COUNT = MAX_INLINE_DOCUMENTS + 1;

afterEach(() => vi.restoreAllMocks());

/** A transfer of which four documents have moved, and the commits of the others have failed. */
async function interruptTransfer() {
  const departure = await createDeparture();
  const { server, heir, remove, transfer, copyDocument, countOwned } = departure;
  await copyDocument(SCHEDULED_COUNT);
  await remove();
  await transfer();
  const { commit } = UnitOfWork.prototype;
  let documentCount = 0;
  const outage = vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(function () {
    const shouldFail = this.findWrittenPath('documentStates') && ++documentCount > 4;
    return shouldFail ? Promise.reject(new Error('Unavailable')) : commit.call(this);
  });
  await expect(processDueSuccessions(server.parts)).rejects.toThrow();
  outage.mockRestore();
  expect(await countOwned(heir)).toBe(4);
  return departure;
}

describe('a transfer', () => {
  it('refuses a second successor while it runs', async () => {
    const { signer, remove, transfer, copyDocument } = await createDeparture();
    await copyDocument(SCHEDULED_COUNT);
    await remove();
    await transfer();

    await expect(transfer(signer)).rejects.toMatchObject({ code: 'transfer_in_progress' });
  });

  it('that is interrupted resumes, and logs each document once', async () => {
    const { server, heir, countOwned, deliverAfter } = await interruptTransfer();

    await deliverAfter(SUCCESSION_LEASE_MS);

    const events = await server.db
      .collection('auditEvents')
      .where('action', '==', 'transferred')
      .get();
    expect([await countOwned(heir), events.size]).toEqual([SCHEDULED_COUNT, SCHEDULED_COUNT]);
  });

  it('that is interrupted mails each reader once', async () => {
    const { server, signer, deliverAfter, getSubjects } = await interruptTransfer();

    server.clock.advance(10 * MINUTE_MS);
    await sendDueMessages(server.parts);
    await deliverAfter();

    expect(getSubjects(signer)).toEqual([`New owner: ${SCHEDULED_COUNT} documents`]);
  });

  it('whose successor leaves asks the admins again', async () => {
    const {
      admin,
      leaver,
      heir,
      remove,
      transfer,
      copyDocument,
      countOwned,
      deliverAfter,
      getSubjects,
    } = await createDeparture();
    await copyDocument(SCHEDULED_COUNT);
    await remove();
    await transfer();

    await remove(heir);
    await deliverAfter();

    expect(await countOwned(leaver)).toBe(SCHEDULED_COUNT);
    expect(getSubjects(admin)).toEqual(['Successor needed: Lea Leaver']);
  });

  it(
    'of 2,000 documents returns before it starts, finishes by itself, and mails each reader once',
    { timeout: 5 * MINUTE_MS },
    async () => {
      const {
        signer,
        heir,
        remove,
        transfer,
        copyDocument,
        countOwned,
        deliverAfter,
        getSubjects,
      } = await createDeparture();
      await copyDocument(2000);
      await remove();

      await transfer();
      expect(await countOwned(heir)).toBe(0);
      await deliverAfter();

      expect(await countOwned(heir)).toBe(2000);
      expect(getSubjects(heir)).toEqual(['Now yours: 2000 documents']);
      expect(getSubjects(signer)).toEqual(['New owner: 2000 documents']);
    },
  );
});
