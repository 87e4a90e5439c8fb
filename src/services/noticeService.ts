import {
  type FirestoreError,
  getDocsFromServer,
  limit,
  query,
  writeBatch,
} from 'firebase/firestore';

import { getBackend } from './backend';
import { toClientQuery, toRecordError, updateRecord } from './recordService';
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
  try {
    for (;;) {
      const { docs } = await getDocsFromServer(pageQuery);
      const batch = writeBatch(getBackend().db);
      for (const { ref } of docs) batch.update(ref, { readAt: getServerTime() });
      await batch.commit();
      if (docs.length < WRITE_BATCH_SIZE) return;
    }
  } catch (error) {
    throw toRecordError(error as FirestoreError);
  }
}
