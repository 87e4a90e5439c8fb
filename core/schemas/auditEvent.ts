import { z } from 'zod';

import { idSchema, sha256Schema, timestampSchema } from './fields';
import { personSchema } from './user';

const auditActionSchema = z.enum([
  'created',
  'edited',
  'file_uploaded',
  'moved',
  'sent',
  'approved',
  'returned',
  'signed',
  'declined',
  'recalled',
  'nudged',
  'deadline_changed',
  'delegated',
  'delegation_ended',
  'transferred',
  'commented',
  'changes_requested',
  'viewed',
  'downloaded',
  'receipt_downloaded',
  'exported',
  'shared',
  'unshared',
  'access_requested',
  'access_declined',
  'confidential_on',
  'confidential_off',
  'completed',
  'archived',
  'restored',
  'integrity_failed',
  'filed',
  'filing_accepted',
  'filing_rejected',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** The `userId` of events that the server raises by itself. */
export const SYSTEM_USER_ID = 'system';

export const auditHeadSchema = z.object({ sequence: z.int().nonnegative(), hash: sha256Schema });
export type AuditHead = z.infer<typeof auditHeadSchema>;

export const auditEventSchema = auditHeadSchema.extend({
  id: idSchema,
  documentId: idSchema,
  userId: idSchema,
  userName: z.string(),
  userPosition: z.string().nullable(),
  /** Set if the actor is a guest. It only labels the name, and is not hashed. */
  isGuest: z.boolean().optional(),
  /** The person whose turn the actor took, or whose turn the server passed on or gave back. */
  onBehalfOf: personSchema.optional(),
  action: auditActionSchema,
  at: timestampSchema,
  detail: z.string().nullable(),
  round: z.int().nonnegative(),
  /** Hash of the file that the actor had open. Only the initiator sees an unsent replacement. */
  sha256: sha256Schema.nullable(),
  previousHash: sha256Schema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** An event without its position in the chain, which would reveal the events around it. */
export const unchainedEventSchema = auditEventSchema.omit({
  id: true,
  sequence: true,
  hash: true,
  previousHash: true,
});
export type UnchainedEvent = z.infer<typeof unchainedEventSchema>;

export const auditCollections = { auditEvents: auditEventSchema };
