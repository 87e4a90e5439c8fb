import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { postCallable } from '../../dev/client/postCallable';
import { getAccountId } from '../../functions/src/accounts/accounts';
import {
  getShardId,
  UNKNOWN_ADDRESS_MAIL_QUOTA,
  WRONG_CODE_QUOTA,
} from '../../functions/src/accounts/signInLimits';
import { RecipientRefusedError } from '../../functions/src/mail/smtpMailer';
import type { Mail } from '../../functions/src/server/parts';
import { startIsolatedServer } from '../support/isolatedServer';
import { countOutcomes } from '../support/outcomes';
import { setRemainingQuota } from '../support/quotas';
import { createWrongCode, readSignInCode, readSignInLink } from '../support/signInMail';
import { createTeam } from '../support/team';

const EMAIL = 'dana.ek@example.com';
const SHARD_ID = getShardId(getAccountId(EMAIL));

async function startSignInServer() {
  const sendMail = vi.fn<(mail: Mail) => Promise<void>>();
  const server = await startIsolatedServer({ mailer: { send: sendMail } });
  onTestFinished(() => server.close());

  function call<Name extends CallName>(name: Name, input: CallInput<Name>) {
    return postCallable<CallOutput<Name>>(`${server.functionsUrl}/api/${name}`, input);
  }

  async function requestMail(email = EMAIL, language?: 'ru'): Promise<Mail> {
    sendMail.mockClear();
    await call('requestCode', { email, language });
    return sendMail.mock.calls[0][0];
  }

  function verifyCode(mail: Mail, code = readSignInCode(mail)) {
    return call('verifyCode', { email: mail.to, code });
  }

  function verifyLink(mail: Mail, email = mail.to) {
    const linkToken = new URL(readSignInLink(mail)).searchParams.get('token') ?? '';
    return call('verifySignInLink', { email, linkToken });
  }

  async function submitWrongCodes(mail: Mail, attemptCount: number): Promise<void> {
    for (let index = 0; index < attemptCount; index++)
      await expect(verifyCode(mail, createWrongCode(mail))).rejects.toThrow();
  }

  async function createAccount(email = EMAIL): Promise<void> {
    await verifyCode(await requestMail(email));
    server.clock.advance(HOUR_MS);
  }

  return {
    ...server,
    sendMail,
    call,
    requestMail,
    verifyCode,
    verifyLink,
    submitWrongCodes,
    createAccount,
  };
}

function createAddresses(addressCount: number): string[] {
  return Array.from({ length: addressCount }, (_, index) => `user-${index}@example.com`);
}

/** Addresses that share the service-wide quotas of `EMAIL`. */
function createShardAddresses(addressCount: number): string[] {
  return createAddresses(1000)
    .filter((email) => getShardId(getAccountId(email)) === SHARD_ID)
    .slice(0, addressCount);
}

describe('a sign-in code', () => {
  it('creates the user only once it is verified', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();
    expect((await server.db.collection('users').get()).size).toBe(0);

    await server.verifyCode(mail);

    const { docs } = await server.db.collection('users').get();
    expect(docs.map((user) => user.data())).toMatchObject([{ email: EMAIL, fullName: '' }]);
  });

  it('leads to the invitation whatever the letter case and padding of the address', async () => {
    const server = await startSignInServer();
    const { owner, workspaceId } = await createTeam([], server);
    await owner.call('inviteMember', { workspaceId, email: 'Dana.Ek@Example.com', role: 'member' });

    const email = ' dana.ek@example.com';
    await server.call('verifyCode', {
      email,
      code: readSignInCode(await server.requestMail(email)),
    });

    const users = await server.db.collection('users').where('email', '==', EMAIL).get();
    const invitation = await server.db.doc(`memberships/${workspaceId}_${users.docs[0].id}`).get();
    expect(users.size).toBe(1);
    expect(invitation.get('status')).toBe('invited');
  });

  it('is accepted with a space and a trailing newline', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();
    const typedCode = readSignInCode(mail).replace(/(...)(...)/, '$1 $2\n');

    await expect(server.verifyCode(mail, typedCode)).resolves.toHaveProperty('token');
  });

  it('is stored as a hash that needs the server secret', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();

    server.parts.settings.signInCodeSecret = 'another-secret';

    await expect(server.verifyCode(mail)).rejects.toMatchObject({ code: 'code_wrong' });
  });

  it('works once, also when it is submitted in parallel', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();

    const outcomes = await countOutcomes([1, 2, 3].map(() => server.verifyCode(mail)));

    expect(outcomes).toEqual({ success: 1, code_expired: 2 });
  });

  it.each([
    { ageMs: 9 * MINUTE_MS, expected: { success: 1 } },
    { ageMs: 10 * MINUTE_MS, expected: { code_expired: 1 } },
  ])('gives $expected at the age of $ageMs ms', async ({ ageMs, expected }) => {
    const server = await startSignInServer();
    const mail = await server.requestMail();

    server.clock.advance(ageMs);

    expect(await countOutcomes([server.verifyCode(mail)])).toEqual(expected);
  });

  it.each([
    { wrongCount: 4, expected: { success: 1 } },
    { wrongCount: 5, expected: { code_attempts_exceeded: 1 } },
  ])('gives $expected after $wrongCount wrong tries', async ({ wrongCount, expected }) => {
    const server = await startSignInServer();
    const mail = await server.requestMail();

    await server.submitWrongCodes(mail, wrongCount);

    expect(await countOutcomes([server.verifyCode(mail)])).toEqual(expected);
  });

  it('counts each of many parallel guesses', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();

    const guesses = Array.from({ length: 12 }, () =>
      server.verifyCode(mail, createWrongCode(mail)),
    );

    expect(await countOutcomes(guesses)).toEqual({ code_wrong: 4, code_attempts_exceeded: 8 });
  });

  it('is mailed in the language of the profile', async () => {
    const server = await startSignInServer();
    await server.verifyCode(await server.requestMail(EMAIL, 'ru'));
    server.clock.advance(MINUTE_MS);

    expect((await server.requestMail()).subject).toBe('Код для входа в Quillane');
  });
});

describe('a sign-in link', () => {
  it('is the only way in after 10 wrong codes, however slowly they came', async () => {
    const server = await startSignInServer();
    for (const wrongCount of [4, 4, 2]) {
      await server.submitWrongCodes(await server.requestMail(), wrongCount);
      server.clock.advance(30 * DAY_MS);
    }
    const mail = await server.requestMail();

    await expect(server.verifyCode(mail)).rejects.toMatchObject({ code: 'code_link_required' });
    await expect(server.verifyLink(mail)).resolves.toHaveProperty('token');
  });

  it('resets the count of wrong codes', async () => {
    const server = await startSignInServer();
    await server.submitWrongCodes(await server.requestMail(), 5);
    server.clock.advance(MINUTE_MS);
    const mail = await server.requestMail();
    await server.submitWrongCodes(mail, 5);

    await server.verifyLink(mail);

    server.clock.advance(MINUTE_MS);
    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });

  it('works once', async () => {
    const server = await startSignInServer();
    const mail = await server.requestMail();
    await server.verifyLink(mail);

    await expect(server.verifyLink(mail)).rejects.toMatchObject({ code: 'sign_in_link_invalid' });
  });

  it('does not sign in another address', async () => {
    const server = await startSignInServer();
    await server.requestMail();
    const otherMail = await server.requestMail('other@example.com');

    await expect(server.verifyLink(otherMail, EMAIL)).rejects.toMatchObject({
      code: 'sign_in_link_invalid',
    });
  });
});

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
