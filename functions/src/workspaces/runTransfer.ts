import { loadUnchangedMemberships } from './memberships';
import { listSuccessorIds, transferOwnership } from '../../../core/engine/ownership';
import type { MemberScope } from '../../../core/queries/inbox';
import { queryOwnedTeamRoutes } from '../../../core/queries/savedRoutes';
import { queryOwnedDocuments } from '../../../core/queries/succession';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import type { Person } from '../../../core/schemas/user';
import { getMembershipId, isColleague } from '../../../core/schemas/workspace';
import { storeTransition } from '../documents/storeTransition';
import { runAsResumableBatch } from '../outbox/batches';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** `userId` is the former member. */
interface Transfer extends MemberScope {
  successor: Person;
  admin: Person;
}

/** Moves each sent document and team route in a commit of its own. A repeated run moves what is left. */
export async function runTransfer(parts: ServerParts, transfer: Transfer): Promise<void> {
  const batchKey = `transfer_${getMembershipId(transfer.workspaceId, transfer.userId)}`;
  await runAsResumableBatch(parts, batchKey, (batchParts) =>
    forEachRecord(parts, queryOwnedDocuments(transfer), ({ id }) =>
      runUnitOfWork(batchParts, (context) => transferDocument(context, transfer, id)),
    ),
  );
  await forEachRecord(parts, queryOwnedTeamRoutes(transfer), ({ id }) =>
    runUnitOfWork(parts, (context) => transferTeamRoute(context, transfer, id)),
  );
}

/** The first of `candidateIds` who is still a member, or nobody if the former member has returned. */
async function findNewOwner(
  context: StoreContext,
  { workspaceId, userId }: Transfer,
  candidateIds: string[],
): Promise<Person | undefined> {
  const members = await loadUnchangedMemberships(context, workspaceId, [userId, ...candidateIds]);
  const firstColleague = members.find(isColleague);
  return firstColleague?.userId === userId ? undefined : firstColleague;
}

async function transferDocument(
  context: StoreContext,
  transfer: Transfer,
  documentId: string,
): Promise<void> {
  const state = await context.store.get('documentStates', documentId);
  if (state?.initiator.userId !== transfer.userId) return;
  const candidateIds = listSuccessorIds(state, transfer.successor.userId);
  const owner = await findNewOwner(context, transfer, candidateIds);
  if (!owner) return;
  await addReaderToEarlierRounds(context, state, owner.userId);
  const command = { actor: transfer.admin, at: context.clock.now() };
  storeTransition(context, state, transferOwnership(state, owner), command);
}

/** An initiator can open the file of every round, and so can their successor. */
async function addReaderToEarlierRounds(
  { store }: StoreContext,
  state: DocumentState,
  userId: string,
): Promise<void> {
  const ids = Array.from({ length: state.round - 1 }, (_, index) =>
    getRoundId(state.id, index + 1),
  );
  for (const round of await store.getMany('rounds', ids))
    store.save('rounds', { ...round, readerIds: [...new Set([...round.readerIds, userId])] });
}

/** A route's id starts with its owner's user id, so the record is replaced. */
async function transferTeamRoute(
  context: StoreContext,
  transfer: Transfer,
  routeId: string,
): Promise<void> {
  const { store } = context;
  const route = await store.get('savedRoutes', routeId);
  const owner = await findNewOwner(context, transfer, [transfer.successor.userId]);
  if (!route || !owner) return;
  const id = `${owner.userId}_${store.createId('savedRoutes')}`;
  store.delete('savedRoutes', routeId);
  store.save('savedRoutes', { ...route, id, userId: owner.userId });
}
