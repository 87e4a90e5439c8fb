import { z } from 'zod';

import { auditEventSchema, auditHeadSchema } from '../../../../core/schemas/auditEvent';
import { idSchema, sha256Schema, timestampSchema } from '../../../../core/schemas/fields';
import { fileInfoSchema } from '../../../../core/schemas/file';
import { routeRoleSchema } from '../../../../core/schemas/route';
import { keyValiditySchema, signatureSchema } from '../../../../core/schemas/signature';
import { placementSchema } from '../../../../core/schemas/signatureMark';
import { actorSchema } from '../../../../core/schemas/user';

const evidenceParticipantSchema = actorSchema.extend({
  role: z.enum(['initiator', ...routeRoleSchema.options]),
  /** Null for an observer, as is `at`. */
  action: z.enum(['sent', 'approved', 'signed']).nullable(),
  at: timestampSchema.nullable(),
  /** 1-based index into `signatures`. */
  signatureNumber: z.int().positive().nullable(),
  /** Only a signer has these two. */
  email: signatureSchema.shape.email,
  placement: placementSchema.optional(),
});
export type EvidenceParticipant = z.infer<typeof evidenceParticipantSchema>;

/** evidence.json, as docs/evidence.md publishes it. Removing or redefining a field needs a new `version`. */
export const evidenceSchema = z.object({
  format: z.literal('quillane-evidence'),
  version: z.literal(1),
  exportedAt: timestampSchema,
  document: z.object({
    id: idSchema,
    title: z.string(),
    workspaceName: z.string().optional(),
    round: z.int().positive(),
    file: fileInfoSchema.omit({ fileId: true }),
  }),
  participants: z.array(evidenceParticipantSchema),
  signatures: z.array(signatureSchema.omit({ id: true })),
  keys: z.array(keyValiditySchema.extend({ fingerprint: sha256Schema })),
  /** Null in a guest's pack. */
  audit: z
    .object({
      head: auditHeadSchema,
      events: z.array(auditEventSchema.omit({ id: true })),
    })
    .nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** Undefined unless `participant` has signed. */
export function findSignature({ signatures }: Evidence, { signatureNumber }: EvidenceParticipant) {
  return signatureNumber === null ? undefined : signatures[signatureNumber - 1];
}
