import { z } from 'zod';

import { auditHeadSchema } from './auditEvent';
import { emailSchema, idSchema, languageSchema, sha256Schema, timestampSchema } from './fields';
import { noticeSchema } from './notice';

const outboxMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('notice'),
    notice: noticeSchema,
    sha256: sha256Schema.nullable(),
    auditHead: auditHeadSchema,
  }),
  z.object({
    kind: z.literal('invitation'),
    /** Absent in format 1. */
    membershipId: idSchema.optional(),
    email: emailSchema,
    language: languageSchema,
    workspaceName: z.string(),
    inviterName: z.string(),
  }),
  z.object({
    kind: z.literal('new_key'),
    userId: idSchema,
    deviceName: z.string(),
    fingerprint: sha256Schema,
    createdAt: timestampSchema,
  }),
]);
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
export type MessageOfKind<Kind extends OutboxMessage['kind']> = Extract<
  OutboxMessage,
  { kind: Kind }
>;

/** The messages of one commit, kept until they are split into deliveries. */
const outboxEntrySchema = z.object({
  id: idSchema,
  messages: z.array(outboxMessageSchema),
  /** Entries that share a key are dispatched together. */
  batchKey: z.string().nullable(),
  /** A held entry waits for the end of its batch, or for `dueAt` if the batch never ends. */
  isHeld: z.boolean(),
  dueAt: timestampSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Messages for one recipient and channel, kept until they are sent. */
const deliverySchema = z.object({
  id: idSchema,
  /** The deliveries of a queue are sent together, as one digest. One of format 1 is sent alone. */
  queueId: z.string().optional(),
  channel: z.enum(['mail', 'push']),
  messages: z.tuple([outboxMessageSchema], outboxMessageSchema),
  attemptCount: z.int().nonnegative(),
  /** When the schedule takes over: the end of a lease, or the time of a retry. */
  dueAt: timestampSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

export const outboxCollections = { outbox: outboxEntrySchema, deliveries: deliverySchema };
