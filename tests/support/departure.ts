import { createRecordedTeam } from './recordedTeam';
import { createSequentialStep } from './routes';
import { toDocumentRow } from '../../core/engine/projections';
import { queryOwnedDocuments } from '../../core/queries/succession';
import { queryFormerMembers } from '../../core/queries/workspaceRecords';
import { fetchAllRecords } from '../../functions/src/store/fetchAllRecords';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';

const COPIES_PER_BATCH = 250;

/** Lea has sent one document to Sam, and is about to leave. */
export async function createDeparture({ isConfidential = false } = {}) {
  const team = await createRecordedTeam(['Lea Leaver', 'Sam Signer', 'Hal Heir']);
  const { owner: admin, workspaceId, server } = team;
  const [leaver, signer, heir] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const documentId = await team.sendDocument(steps, { initiator: leaver, isConfidential });
  await team.clearOutbox();

  /** Stores copies of the document directly, until Lea owns `totalCount`. */
  async function copyDocument(totalCount: number): Promise<void> {
    const state = await team.readState(documentId);
    for (let start = 1; start < totalCount; start += COPIES_PER_BATCH) {
      const batch = server.db.batch();
      for (let index = start; index < Math.min(start + COPIES_PER_BATCH, totalCount); index++) {
        const copy = { ...state, id: `copy${index}` };
        batch.set(server.db.doc(`documentStates/${copy.id}`), copy);
        batch.set(server.db.doc(`documents/${copy.id}`), toDocumentRow(copy));
      }
      await batch.commit();
    }
  }

  return {
    ...team,
    team,
    admin,
    leaver,
    signer,
    heir,
    steps,
    documentId,
    copyDocument,
    remove: ({ userId } = leaver, successorId?: string) =>
      admin.call('removeMember', { workspaceId, userId, successorId }),
    transfer: ({ userId: toUserId } = heir) =>
      admin.call('transferDocuments', { workspaceId, fromUserId: leaver.userId, toUserId }),
    countOwned: ({ userId }) =>
      new UnitOfWork(server.db).count(queryOwnedDocuments({ workspaceId, userId })),
    listFormerMembers: () => fetchAllRecords(server.parts, queryFormerMembers({ workspaceId })),
  };
}
