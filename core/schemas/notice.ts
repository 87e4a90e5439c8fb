import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

const noticeTypeSchema = z.enum([
  'approval_required',
  'signature_required',
  'returned',
  'recalled',
  'member_removed',
  'declined',
  'signed',
  'completed',
  'shared',
  'commented',
  'changes_requested',
  'copy_ready',
  'nudged',
  'deadline_soon',
  'deadline_reached',
  'overdue',
  'integrity_failed',
  'filing_rejected',
  'mail_delayed',
]);
export type NoticeType = z.infer<typeof noticeTypeSchema>;

/** Notices about a document that waits on someone, for which its deadline matters. */
export const ACTION_NOTICE_TYPES: readonly NoticeType[] = [
  'approval_required',
  'signature_required',
  'nudged',
  'deadline_soon',
  'deadline_reached',
  'overdue',
];

export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  workspaceId: idSchema,
  documentId: idSchema,
  documentTitle: z.string(),
  type: noticeTypeSchema,
  /** Who caused the notice; empty for the schedule. For `member_removed` and `mail_delayed`, whom it is about. */
  actorName: z.string(),
  isActorGuest: z.boolean().optional(),
  /** Set on a notice that was redacted for a guest. A guest gets no other. */
  isForGuest: z.boolean().optional(),
  /** The reason or comment text, if any. */
  detail: z.string().nullable(),
  deadline: timestampSchema.nullable(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

const pushTokenSchema = z.object({
  id: idSchema,
  userId: idSchema,
  token: z.string(),
  platform: z.string(),
  /** Identifies the session that registered the token. Absent if a client wrote the record. */
  signedInAt: timestampSchema.optional(),
});

export const noticeCollections = { notices: noticeSchema, pushTokens: pushTokenSchema };
