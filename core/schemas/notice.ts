import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { personSchema } from './user';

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
  'still_waiting',
  'deadline_changed',
  'delegation_ended',
  'deputy_unavailable',
  'ownership_received',
  'transferred',
  'successor_needed',
  'access_requested',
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
  'still_waiting',
  'deadline_changed',
];

export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  workspaceId: idSchema,
  /** Null for `successor_needed`, which opens Members and has the former member's name as its title. */
  documentId: idSchema.nullable(),
  documentTitle: z.string(),
  type: noticeTypeSchema,
  /** Who caused the notice; empty for the schedule. For a notice about a person, that person. */
  actorName: z.string(),
  /** Absent in format 1. */
  actorId: idSchema.optional(),
  isActorGuest: z.boolean().optional(),
  actorOnBehalfOf: personSchema.optional(),
  /** Set if the recipient is asked to act as this person's delegate. */
  recipientOnBehalfOf: personSchema.optional(),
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
