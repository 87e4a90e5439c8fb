import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getAccountId } from '../../functions/src/accounts/accounts';
import {
  MAILBOX_CODE_LIMIT,
  SERVICE_SUBJECT_ID,
  SERVICE_WRONG_CODE_LIMIT,
  SOURCE_ADDRESS_LIMIT,
  SOURCE_UNUSED_CODE_LIMIT,
  SOURCE_WRONG_CODE_LIMIT,
} from '../../functions/src/accounts/signInLimits';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import { SOURCE_INVITATION_LIMIT } from '../../functions/src/workspaces/invitationLimits';
import { countOutcomes } from '../support/outcomes';
import { setRemainingQuota } from '../support/quotas';
import {
  EMAIL,
  OFFICE_SOURCE,
  startNearLimit,
  startSignInServer,
  STRANGER_SOURCE,
} from '../support/signInServer';
import { createEmail, createTeam } from '../support/team';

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

  it('is reported as refused again on a retry, when the mail server refuses the address', async () => {
    const server = await startSignInServer();
    server.sendMail.mockRejectedValue(new RecipientRefusedError());
    await expect(server.requestMail()).rejects.toMatchObject({ code: 'email_refused' });

    await expect(server.requestMail()).rejects.toMatchObject({ code: 'email_refused' });
  });

  it('still goes out after a stranger has used up their codes for that address', async () => {
    const server = await startSignInServer();
    server.setSource(STRANGER_SOURCE);
    for (let index = 0; index < 5; index++) {
      server.clock.advance(30 * SECOND_MS);
      await server.requestMail();
    }

    server.setSource(OFFICE_SOURCE);

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });

  it('is limited for all sources together', async () => {
    const server = await startSignInServer();
    await setRemainingQuota(server, MAILBOX_CODE_LIMIT, getAccountId(EMAIL), 0);

    await expect(server.requestMail()).rejects.toMatchObject({ code: 'code_hourly_limit' });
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

describe('one source', () => {
  it('is told of its limit at the 201st address in an hour, which gets no mail', async () => {
    const server = await startNearLimit(
      STRANGER_SOURCE,
      { ...SOURCE_ADDRESS_LIMIT, maxCount: 200 },
      3,
    );

    const requests = Array.from({ length: 8 }, () =>
      server.call('requestCode', { email: createEmail() }),
    );

    expect(await countOutcomes(requests)).toEqual({ success: 3, code_source_limit: 5 });
    expect(server.sendMail).toHaveBeenCalledTimes(3);
  });

  it('gets the same refusal for an address that has an account', async () => {
    const server = await startNearLimit(STRANGER_SOURCE, SOURCE_ADDRESS_LIMIT, 0);
    const { owner } = await createTeam([], server);

    await expect(server.requestMail(owner.profile.email)).rejects.toMatchObject({
      code: 'code_source_limit',
    });
  });

  it("does not stop another source's sign-up", async () => {
    const server = await startNearLimit(STRANGER_SOURCE, SOURCE_ADDRESS_LIMIT, 1);
    await server.requestMail(createEmail());

    server.setSource(OFFICE_SOURCE);

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });

  it('can resend a code to the last of its addresses', async () => {
    const server = await startNearLimit(OFFICE_SOURCE, SOURCE_ADDRESS_LIMIT, 1);
    await server.requestMail();
    server.clock.advance(MINUTE_MS);

    await expect(server.requestMail()).resolves.toMatchObject({ to: EMAIL });
  });

  it('signs in 20 colleagues at the same instant', async () => {
    const server = await startSignInServer();
    await Promise.all(
      Array.from({ length: 20 }, () => server.call('requestCode', { email: createEmail() })),
    );

    const signIns = server.sendMail.mock.calls.map(([mail]) => server.verifyCode(mail));

    expect(await countOutcomes(signIns)).toEqual({ success: 20 });
  });

  it('has a daily limit on codes that lead to no sign-in', async () => {
    const server = await startNearLimit(OFFICE_SOURCE, SOURCE_UNUSED_CODE_LIMIT, 1);
    await server.createAccount();
    await server.requestMail(createEmail());
    server.clock.advance(HOUR_MS);

    await expect(server.requestMail(createEmail())).rejects.toMatchObject({
      code: 'code_source_limit',
    });
  });

  it('is charged for an address that the mail server refuses', async () => {
    const server = await startNearLimit(STRANGER_SOURCE, SOURCE_ADDRESS_LIMIT, 1);
    server.sendMail.mockRejectedValueOnce(new RecipientRefusedError());
    await expect(server.requestMail()).rejects.toMatchObject({ code: 'email_refused' });

    await expect(server.requestMail()).rejects.toMatchObject({ code: 'code_source_limit' });
  });

  it('turns off codes only for itself by guessing', async () => {
    const server = await startNearLimit(STRANGER_SOURCE, SOURCE_WRONG_CODE_LIMIT, 2);
    await server.submitWrongCodes(await server.requestMail(createEmail()), 2);
    const mail = await server.requestMail();
    await expect(server.verifyCode(mail)).rejects.toMatchObject({ code: 'code_link_required' });

    server.setSource(OFFICE_SOURCE);

    await expect(server.verifyCode(mail)).resolves.toHaveProperty('token');
  });

  it('writes no rate limit record by guessing at an address that has no code', async () => {
    const server = await startSignInServer();

    await expect(server.call('verifyCode', { email: EMAIL, code: '123456' })).rejects.toMatchObject(
      {
        code: 'code_expired',
      },
    );

    expect((await server.db.collection('rateLimits').get()).size).toBe(0);
  });

  it('is not charged for a correct code', async () => {
    const server = await startNearLimit(OFFICE_SOURCE, SOURCE_WRONG_CODE_LIMIT, 1);
    await server.verifyCode(await server.requestMail(createEmail()));

    await expect(server.verifyCode(await server.requestMail())).resolves.toHaveProperty('token');
  });

  it('stops only its own invitations, however many accounts it has', async () => {
    const server = await startNearLimit(STRANGER_SOURCE, SOURCE_INVITATION_LIMIT, 1);
    async function inviteFromNewAccount() {
      const { owner, workspaceId } = await createTeam([], server);
      const input = { requestId: 'first', workspaceId, email: EMAIL, role: 'member' as const };
      return server.call('inviteMember', input, owner.idToken);
    }
    await inviteFromNewAccount();
    await expect(inviteFromNewAccount()).rejects.toMatchObject({ code: 'invitation_source_limit' });

    server.setSource(OFFICE_SOURCE);

    await expect(inviteFromNewAccount()).resolves.toBeNull();
  });
});

it('five sources that use up their wrong codes do not turn off codes for a sixth', async () => {
  const server = await startNearLimit(STRANGER_SOURCE, SOURCE_WRONG_CODE_LIMIT, 2);
  const earlierGuessCount = 5 * SOURCE_WRONG_CODE_LIMIT.maxCount - 2;
  const remainingCount = SERVICE_WRONG_CODE_LIMIT.maxCount - earlierGuessCount;
  await setRemainingQuota(server, SERVICE_WRONG_CODE_LIMIT, SERVICE_SUBJECT_ID, remainingCount);
  const mail = await server.requestMail();
  await server.submitWrongCodes(mail, 2);

  server.setSource(OFFICE_SOURCE);

  await expect(server.verifyCode(mail)).resolves.toHaveProperty('token');
});

it('guessing from many sources stops at the service-wide limit, after which links still sign in', async () => {
  const server = await startSignInServer();
  await setRemainingQuota(server, SERVICE_WRONG_CODE_LIMIT, SERVICE_SUBJECT_ID, 2);
  const mail = await server.requestMail();
  await server.submitWrongCodes(mail, 2);

  await expect(server.verifyCode(mail)).rejects.toMatchObject({ code: 'code_link_required' });
  await expect(server.verifyLink(mail)).resolves.toHaveProperty('token');
});
