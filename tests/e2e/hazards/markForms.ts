import type { HazardTable } from './hazardForm';
import { countPlacements } from '../../../core/engine/placements';
import { errors } from '../../../src/locales/en/errors';
import { createPdf } from '../../support/pdfs';
import { createTeam } from '../../support/team';
import { getButton } from '../support/documents';
import { drawSignature } from '../support/marks';
import { createPlannedDraft } from '../support/routeEditor';

export const MARK_FORMS: HazardTable = {
  async 'Place signatures'() {
    const { team, documentId, openOptions, readState } = await createPlannedDraft();
    return {
      openOptions: { ...openOptions, path: `/documents/${documentId}/signatures` },
      completeForm: (scope) => getButton(scope, 'Add box here').click(),
      confirm: 'Save',
      request: 'saveRoutePlan',
      readStored: async () => countPlacements((await readState()).plan.steps),
      result: 1,
      changeElsewhere: async () =>
        team.owner.uploadFile(documentId, await createPdf({ text: 'Replacement' })),
      refusalText: errors.placement_file_replaced,
    };
  },

  async 'My signature'() {
    const { owner: user, workspaceId, server } = await createTeam();
    const userReference = server.db.doc(`users/${user.userId}`);
    const readUser = async () => (await userReference.get()).data();
    return {
      openOptions: { user, workspaceId, path: '/account' },
      openers: [/^My signature/],
      completeForm: drawSignature,
      confirm: 'Save',
      request: 'documents:commit',
      readStored: async () => 'drawing' in (await readUser()),
      result: true,
      changeElsewhere: () => userReference.update({ position: 'Director' }),
      isOtherChangeKept: async () => (await readUser()).position === 'Director',
    };
  },
};
