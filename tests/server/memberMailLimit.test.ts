import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/durations';
import { MEMBER_MAIL_QUOTA } from '../../functions/src/outbox/mailQuotas';
import { readMembership } from '../support/members';
import { setRemainingQuota } from '../support/quotas';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

/** A team whose signer has `remainingCount` of the day's mails left. */
async function createTeamNearLimit(remainingCount: number) {
  const team = await createRecordedTeam(['Dana Ek']);
  const [signer] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  await setRemainingQuota(team.server, MEMBER_MAIL_QUOTA, signer.userId, remainingCount);

  /** Delivers after each document, so that only the limit can merge their mail. */
  async function requestSignatures(...titles: string[]): Promise<void> {
    for (const title of titles) {
      await team.sendDocument(steps, { title });
      await team.deliverAfter();
    }
  }
  return { team, signer, steps, requestSignatures };
}

test("mail to a member stops after the day's limit and the first hourly mail", async () => {
  const { team, signer, requestSignatures } = await createTeamNearLimit(1);

  await requestSignatures('Lease', 'Invoice', 'Charter');

  expect(team.getSubjects(signer)).toEqual([
    'Signature needed: Lease',
    'Signature needed: Invoice',
  ]);
});

test('a mail that the mail server does not accept is not counted', async () => {
  const { team, signer, requestSignatures } = await createTeamNearLimit(0);
  team.beforeMail.mockRejectedValueOnce(new Error('Connection refused'));
  await requestSignatures('Lease');

  await team.deliverAfter(MINUTE_MS);

  expect(team.getSubjects(signer)).toEqual(['Signature needed: Lease']);
});

describe('past the limit on mail to a member', () => {
  async function exhaustLimit() {
    const fixture = await createTeamNearLimit(0);
    await fixture.requestSignatures('Charter');
    await fixture.team.discardMessages();
    return fixture;
  }

  test('the waiting mail goes out as one digest after an hour', async () => {
    const { team, signer, requestSignatures } = await exhaustLimit();
    await requestSignatures('Lease', 'Invoice');

    await team.deliverAfter(HOUR_MS);

    expect(team.getSubjects(signer)).toEqual(['Signature needed: 2 documents']);
  });

  test('the membership records that mail waits', async () => {
    const { team, signer, requestSignatures } = await exhaustLimit();

    await requestSignatures('Lease');

    expect(await readMembership(team, signer)).toMatchObject({ mailProblem: 'delayed' });
  });

  test("another company's mail goes out at once", async () => {
    const { team, signer, steps } = await exhaustLimit();
    const otherTeam = await createTeam([], team.server);
    await otherTeam.owner.addMember(otherTeam.workspaceId, signer);

    await otherTeam.sendDocument(steps, { title: 'Lease' });
    await team.deliverAfter();

    expect(team.getSubjects(signer)).toEqual(['Signature needed: Lease']);
  });

  test('each mail goes out at once again the next day', async () => {
    const { team, signer, requestSignatures } = await exhaustLimit();
    team.server.clock.advance(DAY_MS);

    await requestSignatures('Lease', 'Invoice');

    expect(team.getSubjects(signer)).toEqual([
      'Signature needed: Lease',
      'Signature needed: Invoice',
    ]);
  });
});
