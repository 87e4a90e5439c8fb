import type { HazardTable } from './hazardForm';
import { errors } from '../../../src/locales/en/errors';
import { createGuest } from '../../support/guests';
import { createSequentialStep } from '../../support/routes';
import { createEmail, createTeam } from '../../support/team';

export const GUEST_FORMS: HazardTable = {
  async 'Ask for changes'() {
    const team = await createTeam();
    const guest = await createGuest(team);
    const documentId = await team.sendDocument([createSequentialStep(['signer', guest])]);
    return {
      openOptions: { user: guest, workspaceId: team.workspaceId, path: `/documents/${documentId}` },
      openers: ['Ask for changes'],
      field: { label: 'What should change?' },
      confirm: 'Send request',
      request: 'requestChanges',
      readStored: async () =>
        (await team.listRecords('comments', documentId)).find(({ isGuest }) => isGuest)?.text,
      changeElsewhere: () =>
        team.owner.call('recallDocument', { documentId, comment: 'Wrong file' }),
      refusalText: errors.not_your_turn,
    };
  },

  async 'Add as a guest'() {
    const { owner, workspaceId, server, createDraft } = await createTeam();
    const emails: [string, string] = [createEmail(), createEmail()];
    const guests = server.db
      .collection('memberships')
      .where('workspaceId', '==', workspaceId)
      .where('isGuest', '==', true);
    return {
      openOptions: { user: owner, workspaceId, path: `/documents/${await createDraft()}/route` },
      openers: ['Add signer'],
      field: { label: 'Search by name or e-mail', values: emails },
      confirm: 'Add as a guest',
      request: 'inviteMember',
      lostRequestText: errors.connection_needed,
      readStored: async () => (await guests.get()).docs.map((guest) => guest.get('email')).join(),
      changeElsewhere: () =>
        owner.call('inviteMember', { workspaceId, email: emails[0], role: 'member' }),
      refusalText: errors.already_member,
    };
  },
};
