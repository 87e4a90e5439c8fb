import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { getOrCreateUser } from '../../functions/src/accounts/accounts';
import { runUnitOfWork } from '../../functions/src/store/runUnitOfWork';
import { readMembership } from '../support/members';
import { readSignInCode } from '../support/signInMail';
import { startSignInServer } from '../support/signInServer';
import { createTeam } from '../support/team';

type SignInServer = Awaited<ReturnType<typeof startSignInServer>>;

/** Resolves to the id of the user who is signed in. */
async function signInByCode(server: SignInServer, email: string): Promise<string> {
  server.clock.advance(MINUTE_MS);
  const code = readSignInCode(await server.requestMail(email));
  const { token } = await server.call('verifyCode', { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

/** Stores an account under the spelling as it was typed, as format 1 did. */
async function storeAccountAsTyped(server: SignInServer, email: string): Promise<string> {
  return (await runUnitOfWork(server.parts, (context) => getOrCreateUser(context, email, 'en'))).id;
}

describe.each([
  ['anna@xn--80aa3agjl3d.example', 'anna@ромашка.example'],
  ['o’hara@example.com', "o'hara@example.com"],
])('%s and %s', (variant, canonical) => {
  it.each([
    [variant, canonical],
    [canonical, variant],
  ])('an invitation to %s is there for %s', async (invitedEmail, typedEmail) => {
    const server = await startSignInServer();
    const team = await createTeam([], server);
    await team.owner.call('inviteMember', {
      workspaceId: team.workspaceId,
      email: invitedEmail,
      role: 'member',
    });

    const userId = await signInByCode(server, typedEmail);

    expect(await readMembership(team, { userId })).toMatchObject({
      status: 'invited',
      email: canonical,
    });
  });

  it('lead to an existing account, whose code goes only to its stored address', async () => {
    const server = await startSignInServer();
    const userId = await storeAccountAsTyped(server, variant);

    expect(await signInByCode(server, canonical)).toBe(userId);
    expect(server.sendMail.mock.calls).toMatchObject([[{ to: variant }]]);
  });

  it('each lead to their own account, if both had one', async () => {
    const server = await startSignInServer();
    const variantId = await storeAccountAsTyped(server, variant);
    const canonicalId = await storeAccountAsTyped(server, canonical);

    expect(await signInByCode(server, variant)).toBe(variantId);
    expect(await signInByCode(server, canonical)).toBe(canonicalId);
  });
});
