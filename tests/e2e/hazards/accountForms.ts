import type { HazardTable } from './hazardForm';
import { derivePublicKey, getSigningKeyId } from '../../../core/signing/ed25519';
import { UserClient } from '../../../dev/client/UserClient';
import { createTeam, createUser } from '../../support/team';

/** A member's own screen. The second device changes their position. */
async function arrangeAccount(path: string) {
  const { members, workspaceId, server } = await createTeam(['Ada Byron']);
  const [user] = members;
  const userReference = server.db.doc(`users/${user.userId}`);
  const readUser = async () => (await userReference.get()).data();
  const common = {
    openOptions: { user, workspaceId, path },
    changeElsewhere: () => userReference.update({ position: 'Director' }),
    isOtherChangeKept: async () => (await readUser()).position === 'Director',
  };
  return { user, server, readUser, common };
}

export const ACCOUNT_FORMS: HazardTable = {
  async Profile() {
    const { readUser, common } = await arrangeAccount('/profile');
    return {
      ...common,
      field: { label: 'Full name', values: ['Ada King', 'Ada Lovelace'] },
      confirm: 'Save',
      request: 'documents:commit',
      successText: 'Profile saved',
      readStored: async () => (await readUser()).fullName,
    };
  },

  async 'Revoke a key'() {
    const { user, server, common } = await arrangeAccount('/devices');
    // A key of another session, whose revocation leaves this one signed in.
    const otherDevice = await UserClient.signIn(server, user.profile);
    await otherDevice.registerKey();
    const keyId = getSigningKeyId(user.userId, derivePublicKey(otherDevice.secretKey));
    return {
      ...common,
      openers: [/^Revoke the key/],
      confirm: 'Revoke key',
      request: 'revokeKey',
      readStored: async () =>
        (await server.db.doc(`signingKeys/${keyId}`).get()).get('revokedAt') !== null,
      result: true,
    };
  },

  async 'Sign out everywhere'() {
    const { readUser, common } = await arrangeAccount('/security');
    return {
      ...common,
      openers: ['Sign out everywhere'],
      confirm: 'Sign out everywhere',
      request: 'signOutEverywhere',
      readStored: async () => (await readUser()).sessionEpoch,
      result: 1,
    };
  },

  async 'Delete account'() {
    const { user, readUser, common } = await arrangeAccount('/security');
    return {
      ...common,
      openers: ['Delete my account'],
      confirm: 'Delete for good',
      request: 'deleteAccount',
      readStored: async () => (await readUser())?.email,
      result: undefined,
      async changeElsewhere() {
        const { workspaceId } = await user.call('createWorkspace', { name: 'Second company' });
        await user.addMember(workspaceId, await createUser('Ben Okafor'));
      },
      refusalText: 'You are the only admin of “Second company”',
    };
  },
};
