import type { HazardTable } from './hazardForm';
import { errors } from '../../../src/locales/en/errors';
import { createPdf } from '../../support/pdfs';
import { createTeam, listDocumentRows, type Team } from '../../support/team';
import { buildRoute, getButton, pickPdf } from '../support/documents';
import { createPlannedDraft } from '../support/routeEditor';

async function listRouteNames({ server, workspaceId }: Team): Promise<string[]> {
  const { docs } = await server.db
    .collection('savedRoutes')
    .where('workspaceId', '==', workspaceId)
    .get();
  return docs.flatMap((route) => route.get('name') ?? []);
}

/** A planned draft whose deadline a second device removes. */
async function arrangePlannedDraft() {
  const draft = await createPlannedDraft();
  const otherDevice = {
    changeElsewhere: () => draft.savePlan({ ...draft.plan, deadline: null }),
    isOtherChangeKept: async () => (await draft.readState()).plan.deadline === null,
  };
  return { ...draft, otherDevice };
}

export const DRAFT_FORMS: HazardTable = {
  async 'New document'() {
    const team = await createTeam();
    const { owner, workspaceId } = team;
    const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Leases' });
    return {
      openOptions: { user: owner, workspaceId, path: `/new?folderId=${folderId}` },
      async preparePage(page) {
        await pickPdf(page, { name: 'Lease.pdf', bytes: await createPdf() });
      },
      field: { label: 'Title' },
      confirm: 'Continue',
      request: 'createDraft',
      readStored: async () => (await listDocumentRows(team)).map(({ title }) => title).join(),
      changeElsewhere: () => owner.call('deleteFolder', { folderId }),
      refusalText: errors.folder_not_found,
    };
  },

  async 'Edit document'() {
    const { owner, workspaceId, createDraft, readState } = await createTeam();
    const documentId = await createDraft();
    const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Leases' });
    return {
      openOptions: { user: owner, workspaceId, path: `/documents/${documentId}/edit` },
      field: { label: 'Title' },
      confirm: 'Save',
      request: 'updateDocument',
      readStored: async () => (await readState(documentId)).title,
      changeElsewhere: () => owner.call('moveDocument', { documentId, folderId }),
      isOtherChangeKept: async () => (await readState(documentId)).folderId === folderId,
    };
  },

  async 'Delete draft'() {
    const { team, documentId, plan, openOptions, readState } = await createPlannedDraft();
    return {
      openOptions: { ...openOptions, path: `/documents/${documentId}` },
      openers: ['More actions', 'Delete draft'],
      confirm: 'Delete draft',
      request: 'deleteDraft',
      readStored: async () => (await readState())?.status,
      result: undefined,
      changeElsewhere: () => team.owner.call('sendDocument', { documentId, ...plan }),
      refusalText: errors.document_already_sent,
    };
  },

  async Send() {
    const { openOptions, readState, otherDevice } = await arrangePlannedDraft();
    return {
      openOptions,
      field: { label: 'Message to participants' },
      confirm: 'Send',
      request: 'sendDocument',
      readStored: async () => (await readState()).message,
      changeElsewhere: otherDevice.changeElsewhere,
      refusalText: /another device/,
    };
  },

  async 'Send a stack'() {
    const team = await createTeam();
    const { owner, workspaceId } = team;
    const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Leases' });
    // The refused file leaves one document, and so one request.
    const files = [
      { name: 'Lease.pdf', mimeType: 'application/pdf', buffer: await createPdf() },
      { name: 'Notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('notes') },
    ];
    const readState = async () => team.readState((await listDocumentRows(team))[0].id);
    return {
      openOptions: { user: owner, workspaceId, path: '/new' },
      async preparePage(page) {
        const fileChooser = page.waitForEvent('filechooser');
        await page.getByRole('button', { name: 'Upload PDF' }).click();
        await (await fileChooser).setFiles(files);
        await getButton(page, 'Change').waitFor();
        await getButton(page, 'Continue').click();
        await buildRoute(page, [{ participants: [['signer', 'Olivia Owner']] }]);
        await page.getByText('Ready to send').waitFor();
        await getButton(page, 'Send 1 document').waitFor();
      },
      field: { label: 'Message to participants' },
      confirm: 'Send 1 document',
      request: 'sendDocument',
      lostRequestText: errors.connection_needed,
      successText: '1 of 2 sent',
      readStored: async () => (await readState()).message,
      changeElsewhere: async () =>
        owner.call('moveDocument', { documentId: (await readState()).id, folderId }),
      isOtherChangeKept: async () => (await readState()).folderId === folderId,
    };
  },

  async 'Save route'() {
    const { team, openOptions, otherDevice } = await arrangePlannedDraft();
    return {
      openOptions,
      openers: ['Save route'],
      field: { label: 'Route name' },
      confirm: 'Save',
      request: 'documents:commit',
      readStored: async () => (await listRouteNames(team)).join(),
      ...otherDevice,
    };
  },

  async 'Delete a saved route'() {
    const { team, plan, openOptions, otherDevice } = await arrangePlannedDraft();
    const { userId } = team.owner;
    const id = `${userId}_leases`;
    const route = {
      id,
      userId,
      workspaceId: team.workspaceId,
      name: 'Leases',
      kind: 'contract',
      steps: plan.steps,
      usedAt: 1,
    };
    await team.server.db.doc(`savedRoutes/${id}`).set(route);
    return {
      openOptions,
      openers: ['Saved routes', 'Delete “Leases”'],
      confirm: 'Delete',
      request: 'documents:commit',
      readStored: () => listRouteNames(team),
      result: [],
      ...otherDevice,
    };
  },
};
