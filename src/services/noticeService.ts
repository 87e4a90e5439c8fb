import { type FirestoreError, getDocsFromServer, limit, query } from 'firebase/firestore';

import { commitWrites, toClientQuery, toRecordError, updateRecord } from './recordService';
import { getServerTime } from './serverClock';
import type { MemberScope } from '../../core/queries/inbox';
import { queryUnreadNotices } from '../../core/queries/notices';

const WRITE_BATCH_SIZE = 100;

export function markNoticeRead(noticeId: string): Promise<void> {
  return updateRecord(`notices/${noticeId}`, { readAt: getServerTime() });
}

/** Marks every unread notice, also those that the list has not loaded. */
export async function markAllNoticesRead(scope: MemberScope): Promise<void> {
  const pageQuery = query(toClientQuery(queryUnreadNotices(scope)), limit(WRITE_BATCH_SIZE));
  for (;;) {
    const { docs } = await getDocsFromServer(pageQuery).catch((error: FirestoreError) => {
      throw toRecordError(error);
    });
    const fields = { readAt: getServerTime() };
    await commitWrites(docs.map(({ ref }) => ({ type: 'merge', path: ref.path, fields })));
    if (docs.length < WRITE_BATCH_SIZE) return;
  }
}
