import { queryUnreadDocumentNotices } from '../../../core/queries/notices';
import type { CallerContext } from '../server/context';

/** Bounds the commit's size. The next open marks any further ones. */
const MAX_NOTICES = 200;

/** Stages the read mark on the caller's notices about a document that they have opened or acted on. */
export async function markNoticesRead(
  { store, caller, clock }: CallerContext,
  documentId: string,
): Promise<void> {
  const query = queryUnreadDocumentNotices({ documentId, userId: caller.id });
  for (const notice of await store.list(query, MAX_NOTICES))
    store.save('notices', { ...notice, readAt: clock.now() });
}
