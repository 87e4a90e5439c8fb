import { requireAdmin } from './memberships';
import { isGuestAwaitingCopy } from '../../../core/engine/guestView';
import { queryGuestDocuments } from '../../../core/queries/inbox';
import type { CallHandler } from '../server/context';
import { fetchAllRecords } from '../store/fetchAllRecords';

/** Gives no title and no count, because a document may be confidential. */
export const previewMemberRemoval: CallHandler<'previewMemberRemoval'> = async (context) => {
  const { input, store } = context;
  await requireAdmin(context, input.workspaceId);
  const rows = await fetchAllRecords(context, queryGuestDocuments(input));
  const states = await store.getMany(
    'documentStates',
    rows.map(({ id }) => id),
  );
  return { isAwaitingCopy: states.some((state) => isGuestAwaitingCopy(state, input.userId)) };
};
