import { createRecordedTeam } from './recordedTeam';
import { createSequentialStep } from './routes';
import { seedCopies } from './seedDocuments';
import { queryOwnedDocuments } from '../../core/queries/succession';
import { queryFormerMembers } from '../../core/queries/workspaceRecords';
import { fetchAllRecords } from '../../functions/src/store/fetchAllRecords';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';

/** Lea has sent one document to Sam, and is about to leave. */
export async function createDeparture({ isConfidential = false } = {}) {
  const team = await createRecordedTeam(['Lea Leaver', 'Sam Signer', 'Hal Heir']);
  const { owner: admin, workspaceId, server } = team;
  const [leaver, signer, heir] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const documentId = await team.sendDocument(steps, { initiator: leaver, isConfidential });
  await team.clearOutbox();

  return {
    ...team,
    team,
    admin,
    leaver,
    signer,
    heir,
    steps,
    documentId,
    copyDocument: (totalCount: number) => seedCopies(team, documentId, totalCount),
    remove: ({ userId } = leaver, successorId?: string) =>
      admin.call('removeMember', { workspaceId, userId, successorId }),
    transfer: ({ userId: toUserId } = heir) =>
      admin.call('transferDocuments', { workspaceId, fromUserId: leaver.userId, toUserId }),
    countOwned: ({ userId }) =>
      new UnitOfWork(server.db).count(queryOwnedDocuments({ workspaceId, userId })),
    listFormerMembers: () => fetchAllRecords(server.parts, queryFormerMembers({ workspaceId })),
  };
}
