import type { HazardTable } from './hazardForm';
import { getMembershipId } from '../../../core/schemas/workspace';
import { errors } from '../../../src/locales/en/errors';
import { createEmail, createTeam, createUser, type Team } from '../../support/team';

async function listWorkspaceRecords({ server, workspaceId }: Team, collection: string) {
  const { docs } = await server.db
    .collection(collection)
    .where('workspaceId', '==', workspaceId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

async function arrangeTeam(path: string) {
  const team = await createTeam(['Ada Byron']);
  const { owner, workspaceId, server } = team;
  const [member] = team.members;
  return {
    ...team,
    team,
    member,
    openOptions: { user: owner, workspaceId, path },
    readMembership: async ({ userId }) =>
      (await server.db.doc(`memberships/${getMembershipId(workspaceId, userId)}`).get()).data(),
    listFolderNames: async () =>
      (await listWorkspaceRecords(team, 'folders')).map(({ name }) => name),
    createFolder: (name: string, parentId?: string) =>
      member.call('createFolder', { workspaceId, name, parentId }),
  };
}

export const WORKSPACE_FORMS: HazardTable = {
  async 'New folder'() {
    const { openOptions, listFolderNames, createFolder } = await arrangeTeam('/folders');
    return {
      openOptions,
      openers: ['New folder'],
      field: { label: 'Folder name' },
      confirm: 'Create',
      request: 'createFolder',
      readStored: async () => (await listFolderNames()).join(),
      changeElsewhere: () => createFolder('Price 900'),
      refusalText: errors.folder_name_taken,
    };
  },

  async 'Rename folder'() {
    const { openOptions, listFolderNames, createFolder } = await arrangeTeam('/folders');
    await createFolder('Leases');
    return {
      openOptions,
      menu: 'Options for Leases',
      openers: ['Rename folder'],
      field: { label: 'Folder name' },
      confirm: 'Save',
      request: 'renameFolder',
      readStored: async () => (await listFolderNames()).sort().join(),
      changeElsewhere: () => createFolder('Price 900'),
      refusalText: errors.folder_name_taken,
    };
  },

  async 'Delete folder'() {
    const { openOptions, listFolderNames, createFolder } = await arrangeTeam('/folders');
    const { folderId } = await createFolder('Leases');
    return {
      openOptions,
      menu: 'Options for Leases',
      openers: ['Delete folder'],
      confirm: /^Delete/,
      request: 'deleteFolder',
      readStored: listFolderNames,
      result: [],
      changeElsewhere: () => createFolder('2027', folderId),
      refusalText: errors.folder_not_empty,
    };
  },

  async 'New workspace'() {
    const { owner, server, openOptions } = await arrangeTeam('/workspaces');
    async function listNames(): Promise<string[]> {
      const { docs } = await server.db
        .collection('workspaces')
        .where('createdBy', '==', owner.userId)
        .get();
      return docs.map((workspace) => workspace.get('name'));
    }
    return {
      openOptions,
      openers: ['Create workspace'],
      field: { label: 'Workspace name' },
      confirm: 'Create',
      request: 'createWorkspace',
      readStored: async () => (await listNames()).filter((name) => name.startsWith('Price')).join(),
      changeElsewhere: () => owner.call('createWorkspace', { name: 'Second company' }),
      isOtherChangeKept: async () => (await listNames()).includes('Second company'),
    };
  },

  async Invite() {
    const { team, owner, workspaceId, openOptions } = await arrangeTeam('/members');
    const invitee = await createUser('Ivo Petrov');
    return {
      openOptions,
      openers: [/^Invite (a colleague|someone)/],
      field: { label: 'E-mail', values: [invitee.profile.email, createEmail()] },
      confirm: 'Send invitation',
      request: 'inviteMember',
      async readStored() {
        const memberships = await listWorkspaceRecords(team, 'memberships');
        return memberships
          .flatMap(({ status, email }) => (status === 'invited' ? email : []))
          .join();
      },
      changeElsewhere: () => owner.addMember(workspaceId, invitee),
      refusalText: errors.already_member,
    };
  },

  async 'Change role'() {
    const { member, openOptions, readMembership, listFolderNames, createFolder } =
      await arrangeTeam('/members');
    return {
      openOptions,
      openers: [/Ada Byron/],
      completeForm: (sheet) => sheet.getByRole('radio', { name: 'Admin' }).click(),
      confirm: 'Change role',
      request: 'changeMemberRole',
      readStored: async () => (await readMembership(member)).role,
      result: 'admin',
      changeElsewhere: () => createFolder('Leases'),
      isOtherChangeKept: async () => (await listFolderNames()).includes('Leases'),
    };
  },

  async 'Remove member'() {
    const { member, openOptions, readMembership, listFolderNames, createFolder } =
      await arrangeTeam('/members');
    return {
      openOptions,
      openers: [/Ada Byron/, 'Remove from workspace'],
      confirm: 'Remove member',
      request: 'removeMember',
      readStored: async () => (await readMembership(member))?.status,
      result: undefined,
      changeElsewhere: () => createFolder('Leases'),
      isOtherChangeKept: async () => (await listFolderNames()).includes('Leases'),
    };
  },

  async 'Leave workspace'() {
    const { owner, member, workspaceId, openOptions, readMembership } =
      await arrangeTeam('/account');
    await owner.call('changeMemberRole', { workspaceId, userId: member.userId, role: 'admin' });
    return {
      openOptions,
      openers: [/^Leave workspace/],
      confirm: 'Leave workspace',
      request: 'leaveWorkspace',
      readStored: async () => (await readMembership(owner))?.status,
      result: undefined,
      changeElsewhere: () => member.call('leaveWorkspace', { workspaceId }),
      refusalText: errors.last_admin,
    };
  },

  async 'Decline an invitation'() {
    const { owner, workspaceId, readMembership } = await arrangeTeam('/');
    const user = await createUser('Ivo Petrov');
    const { email } = user.profile;
    await owner.call('inviteMember', { workspaceId, email, role: 'member' });
    const other = await arrangeTeam('/');
    return {
      openOptions: { user, path: '/workspaces' },
      openers: [/^Decline the invitation/],
      confirm: 'Decline invitation',
      request: 'answerInvitation',
      readStored: async () => (await readMembership(user))?.status,
      result: undefined,
      changeElsewhere: () =>
        other.owner.call('inviteMember', { workspaceId: other.workspaceId, email, role: 'member' }),
      isOtherChangeKept: async () => (await other.readMembership(user))?.status === 'invited',
    };
  },
};
