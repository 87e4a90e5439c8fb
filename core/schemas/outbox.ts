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

/** The mail and push messages of one commit, kept until they are delivered. */
const outboxEntrySchema = z.object({
  id: idSchema,
  messages: z.array(outboxMessageSchema),
  attemptCount: z.int().nonnegative(),
  dueAt: timestampSchema,
});

export const outboxCollections = { outbox: outboxEntrySchema };
