import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getAccountId } from '../../functions/src/accounts/accounts';
import {
  getShardId,
  UNKNOWN_ADDRESS_MAIL_QUOTA,
  WRONG_CODE_QUOTA,
} from '../../functions/src/accounts/signInLimits';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import { countOutcomes } from '../support/outcomes';
import { setRemainingQuota } from '../support/quotas';
import { EMAIL, startSignInServer } from '../support/signInServer';
import { createTeam } from '../support/team';

const SHARD_ID = getShardId(getAccountId(EMAIL));

function createAddresses(addressCount: number): string[] {
  return Array.from({ length: addressCount }, (_, index) => `user-${index}@example.com`);
}

/** Addresses that share the service-wide quotas of `EMAIL`. */
function createShardAddresses(addressCount: number): string[] {
  return createAddresses(1000)
    .filter((email) => getShardId(getAccountId(email)) === SHARD_ID)
    .slice(0, addressCount);
}

describe('mail to one address', () => {
  it('is sent once for parallel requests', async () => {
    const server = await startSignInServer();

    const requests = [1, 2, 3, 4].map(() => server.call('requestCode', { email: EMAIL }));

    expect(await countOutcomes(requests)).toEqual({ success: 1, code_resend_too_soon: 3 });
    expect(server.sendMail).toHaveBeenCalledOnce();
  });

  it('is limited to 5 an hour, 30 seconds apart', async () => {
    const server = await startSignInServer();
    for (let index = 0; index < 5; index++) {
      await server.requestMail();
      server.clock.advance(30 * SECOND_MS);
    }

    await expect(server.requestMail()).rejects.toMatchObject({ code: 'code_hourly_limit' });
    server.clock.advance(HOUR_MS);
    await expect(server.requestMail()).resolves.toMatchObject({ to: EMAIL });
  });

  it('stays limited when the mail server refuses the address', async () => {
    const server = await startSignInServer();
    server.sendMail.mockRejectedValueOnce(new RecipientRefusedError());
    await expect(server.requestMail()).rejects.toMatchObject({ code: 'mail_unavailable' });

    await expect(server.requestMail()).rejects.toMatchObject({ code: 'code_resend_too_soon' });
  });

  it('costs neither the wait nor the hourly limit while the mail server is down', async () => {
    const server = await startSignInServer();
    for (let index = 0; index < 5; index++) {
      server.sendMail.mockRejectedValueOnce(new Error('Connection refused'));
      await expect(server.requestMail()).rejects.toMatchObject({ code: 'mail_unavailable' });
    }

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });
});

describe('across many addresses', () => {
  it('the mail quota has room for a team of 1,000 new users', () => {
    const shardIds = createAddresses(1000).map((email) => getShardId(getAccountId(email)));
    const shardSizes = [...new Set(shardIds)].map(
      (id) => shardIds.filter((shardId) => shardId === id).length,
    );

    expect(Math.max(...shardSizes)).toBeLessThan(UNKNOWN_ADDRESS_MAIL_QUOTA.maxCount);
  });

  it('mail to unknown addresses stops at the quota, and the answer stays the same', async () => {
    const server = await startSignInServer();
    await setRemainingQuota(server, UNKNOWN_ADDRESS_MAIL_QUOTA, SHARD_ID, 3);

    const requests = createShardAddresses(8).map((email) => server.call('requestCode', { email }));

    expect(await countOutcomes(requests)).toEqual({ success: 8 });
    expect(server.sendMail).toHaveBeenCalledTimes(3);
  });

  it('an invitation does not exempt an address from that quota', async () => {
    const server = await startSignInServer();
    const { owner, workspaceId } = await createTeam([], server);
    await owner.call('inviteMember', { workspaceId, email: EMAIL, role: 'member' });
    await setRemainingQuota(server, UNKNOWN_ADDRESS_MAIL_QUOTA, SHARD_ID, 0);

    await server.call('requestCode', { email: EMAIL });

    expect(server.sendMail).not.toHaveBeenCalled();
  });

  it('an existing user signs in during a flood of unknown addresses', async () => {
    const server = await startSignInServer();
    await server.createAccount();
    await setRemainingQuota(server, UNKNOWN_ADDRESS_MAIL_QUOTA, SHARD_ID, 1);
    await setRemainingQuota(server, WRONG_CODE_QUOTA, SHARD_ID, 1);
    await server.submitWrongCodes(await server.requestMail(createShardAddresses(1)[0]), 2);

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });

  it('guessing at accounts stops at the quota, after which links still sign in', async () => {
    const server = await startSignInServer();
    const [guessedEmail] = createShardAddresses(1);
    await server.createAccount();
    await server.createAccount(guessedEmail);
    await setRemainingQuota(server, WRONG_CODE_QUOTA, SHARD_ID, 2);
    await server.submitWrongCodes(await server.requestMail(guessedEmail), 2);
    const mail = await server.requestMail();

    await expect(server.verifyCode(mail)).rejects.toMatchObject({ code: 'code_link_required' });
    await expect(server.verifyLink(mail)).resolves.toHaveProperty('token');
  });

  it('a correct code leaves the quota of wrong codes unused', async () => {
    const server = await startSignInServer();
    await server.createAccount();
    await setRemainingQuota(server, WRONG_CODE_QUOTA, SHARD_ID, 1);
    await server.verifyCode(await server.requestMail());
    server.clock.advance(MINUTE_MS);

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });
});
