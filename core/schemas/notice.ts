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
  'nudged',
  'deadline_soon',
  'deadline_reached',
  'overdue',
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
  /** Who caused the notice. Empty for the schedule; the departed member for `member_removed`. */
  actorName: z.string(),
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
});

export const noticeCollections = { notices: noticeSchema, pushTokens: pushTokenSchema };
