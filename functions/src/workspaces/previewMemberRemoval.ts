import { requireAdmin } from './memberships';
import { isGuestAwaitingCopy } from '../../../core/engine/guestView';
import { type MemberScope, queryGuestDocuments } from '../../../core/queries/inbox';
import type { QuerySpec } from '../../../core/queries/querySpec';
import { queryHeldDocuments, queryOwnedDocuments } from '../../../core/queries/succession';
import type { CallHandler, StoreContext } from '../server/context';
import { fetchAllRecords } from '../store/fetchAllRecords';

/** Gives no title, and counts no confidential document. */
export const previewMemberRemoval: CallHandler<'previewMemberRemoval'> = async (context) => {
  const { input } = context;
  await requireAdmin(context, input.workspaceId);
  const [isAwaitingCopy, heldCount, ownedCount] = await Promise.all([
    awaitsSignedCopy(context, input),
    countNonConfidential(context, queryHeldDocuments(input)),
    countNonConfidential(context, queryOwnedDocuments(input)),
  ]);
  return { isAwaitingCopy, heldCount, ownedCount };
};

async function awaitsSignedCopy(context: StoreContext, guest: MemberScope): Promise<boolean> {
  const rows = await fetchAllRecords(context, queryGuestDocuments(guest));
  const states = await context.store.getMany(
    'documentStates',
    rows.map(({ id }) => id),
  );
  return states.some((state) => isGuestAwaitingCopy(state, guest.userId));
}

/** Subtracts, because a filter on `isConfidential` would drop the rows of format version 1. */
async function countNonConfidential({ store }: StoreContext, spec: QuerySpec): Promise<number> {
  const [totalCount, confidentialCount] = await Promise.all([
    store.count(spec),
    store.count({ ...spec, filters: [...spec.filters, ['isConfidential', '==', true]] }),
  ]);
  return totalCount - confidentialCount;
}
