import { describe, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../core/durations';
import { countOutcomes } from '../support/outcomes';
import { createWrongCode, readSignInCode } from '../support/signInMail';
import { EMAIL, startSignInServer } from '../support/signInServer';
import { createTeam } from '../support/team';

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
