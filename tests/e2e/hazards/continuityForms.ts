import type { HazardTable } from './hazardForm';
import { getPendingIds } from '../../../core/engine/selectors';
import { errors } from '../../../src/locales/en/errors';
import { readMembership } from '../../support/members';
import { createSequentialStep } from '../../support/routes';
import { createTeam } from '../../support/team';
import { pickMember } from '../support/members';
import { DEADLINE } from '../support/routeEditor';

async function arrangeTeam(path: string) {
  const team = await createTeam(['Sam Signer', 'Dee Deputy']);
  const { owner, workspaceId } = team;
  const [signer, deputy] = team.members;
  return {
    ...team,
    team,
    signer,
    deputy,
    openOptions: { user: owner, workspaceId, path },
    sendToSigner: (options = {}) =>
      team.sendDocument([createSequentialStep(['signer', signer])], options),
    remove: ({ userId }) => owner.call('removeMember', { workspaceId, userId }),
  };
}

// The dates are in winter, when the tests' time zone is UTC+0.
export const CONTINUITY_FORMS: HazardTable = {
  async 'Pass my turn'() {
    const { signer, deputy, workspaceId, sendToSigner, readState, remove } = await arrangeTeam('/');
    const documentId = await sendToSigner();
    return {
      openOptions: { user: signer, workspaceId, path: `/documents/${documentId}` },
      openers: ['More actions', 'Pass my turn'],
      confirm: /Dee Deputy/,
      request: 'delegateTurn',
      readStored: async () => getPendingIds(await readState(documentId)),
      result: [deputy.userId],
      changeElsewhere: () => remove(deputy),
      refusalText: errors.not_a_member,
    };
  },

  async 'Change the deadline'() {
    const { signer, openOptions, sendToSigner, readState } = await arrangeTeam('/');
    const documentId = await sendToSigner({ deadline: DEADLINE });
    return {
      openOptions: { ...openOptions, path: `/documents/${documentId}` },
      openers: ['More actions', 'Change the deadline'],
      field: { label: 'Deadline', values: ['2099-02-01T10:00', '2099-03-01T10:00'] },
      confirm: 'Save',
      request: 'changeDeadline',
      readStored: async () => (await readState(documentId)).deadline,
      result: Date.parse('2099-03-01T10:00Z'),
      changeElsewhere: () => signer.act(documentId, 'decline', 'Not agreed'),
      refusalText: errors.document_not_under_review,
    };
  },

  async 'Away until'() {
    const { team, owner, deputy, openOptions, remove } = await arrangeTeam('/account');
    return {
      openOptions,
      openers: [/^Away until/],
      completeForm: (sheet) => pickMember(sheet, 'Deputy', 'Dee Deputy'),
      field: { label: 'Last day away', values: ['2099-02-01', '2099-03-01'] },
      confirm: 'Save',
      request: 'setAbsence',
      readStored: async () => (await readMembership(team, owner)).absence?.until,
      result: Date.parse('2099-03-01T23:59:59.999Z'),
      changeElsewhere: () => remove(deputy),
      refusalText: errors.not_a_member,
    };
  },

  async 'I am back'() {
    const { team, owner, signer, deputy, workspaceId, openOptions, remove } =
      await arrangeTeam('/account');
    const until = Date.parse('2099-03-01T12:00Z');
    await owner.call('setAbsence', { workspaceId, deputyId: deputy.userId, until });
    return {
      openOptions,
      openers: [/^Away until/],
      confirm: 'I am back',
      request: 'endAbsence',
      readStored: async () => (await readMembership(team, owner)).absence?.until === until,
      result: false,
      changeElsewhere: () => remove(signer),
      isOtherChangeKept: async () => (await readMembership(team, signer)) === undefined,
    };
  },

  async 'Transfer documents'() {
    const {
      signer,
      deputy: leaver,
      openOptions,
      sendToSigner,
      readState,
      remove,
    } = await arrangeTeam('/members');
    const documentId = await sendToSigner({ initiator: leaver });
    await remove(leaver);
    return {
      openOptions,
      openers: [/Their documents have no owner/],
      completeForm: (sheet) => pickMember(sheet, 'Who takes over', 'Sam Signer'),
      confirm: 'Transfer',
      request: 'transferDocuments',
      readStored: async () => (await readState(documentId)).initiator.userId,
      result: signer.userId,
      changeElsewhere: () => remove(signer),
      refusalText: errors.not_a_member,
    };
  },

  async 'Rename workspace'() {
    const { team, owner, deputy, openOptions, remove } = await arrangeTeam('/account');
    return {
      openOptions,
      openers: [/^Rename workspace/],
      field: { label: 'Workspace name' },
      confirm: 'Save',
      request: 'renameWorkspace',
      readStored: async () => (await readMembership(team, owner)).workspaceName,
      changeElsewhere: () => remove(deputy),
      isOtherChangeKept: async () => (await readMembership(team, deputy)) === undefined,
    };
  },

  async 'Delete workspace'() {
    const { team, owner, openOptions, sendToSigner } = await arrangeTeam('/account');
    return {
      openOptions,
      openers: [/^Delete workspace/],
      confirm: 'Delete workspace',
      request: 'deleteWorkspace',
      readStored: async () => (await readMembership(team, owner))?.status,
      result: undefined,
      changeElsewhere: () => sendToSigner(),
      refusalText: errors.workspace_not_empty,
    };
  },
};
