import { EMPTY_AUDIT_HEAD } from '../../../core/audit/chain';
import { DAY_MS } from '../../../core/durations';
import { LIMITS } from '../../../core/limits';
import { queryActiveAdmins } from '../../../core/queries/workspaces';
import type { Notice } from '../../../core/schemas/notice';
import type { FormerMember } from '../../../core/schemas/workspace';
import { enqueueMessages } from '../outbox/enqueueMessages';
import type { StoreContext } from '../server/context';
import { type Quota, tryConsumeQuota } from '../server/rateLimit';

/** Per former member, because each access request for one of their documents asks again. */
const SUCCESSOR_REQUEST_QUOTA: Quota = { name: 'successorRequests', maxCount: 2, windowMs: DAY_MS };

/** The notices name no document, because it may be confidential. */
export async function askAdminsForSuccessor(
  context: StoreContext,
  { id, workspaceId, userId, fullName }: FormerMember,
): Promise<void> {
  const { store, clock } = context;
  if (!(await tryConsumeQuota(context, SUCCESSOR_REQUEST_QUOTA, id))) return;

  const admins = await store.list(queryActiveAdmins({ workspaceId }), LIMITS.workspaceMembers);
  const notices = admins.map((admin): Notice => ({
    id: store.createId('notices'),
    userId: admin.userId,
    workspaceId,
    documentId: null,
    documentTitle: fullName,
    type: 'successor_needed',
    actorName: fullName,
    actorId: userId,
    detail: null,
    deadline: null,
    createdAt: clock.now(),
    readAt: null,
  }));
  for (const notice of notices) store.save('notices', notice);
  enqueueMessages(
    context,
    notices.map((notice) => ({
      kind: 'notice',
      notice,
      sha256: null,
      auditHead: EMPTY_AUDIT_HEAD,
    })),
  );
}
