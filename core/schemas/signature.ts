import { z } from 'zod';

import { emailSchema, idSchema, nameSchema, sha256Schema, timestampSchema } from './fields';
import { drawingSchema } from './signatureMark';
import { actorSchema } from './user';

// Canonical base64 of 32 and 64 bytes. The decoder itself accepts malformed input silently.
export const publicKeySchema = z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);
export const signatureValueSchema = z.string().regex(/^[A-Za-z0-9+/]{85}[AQgw]==$/);

/** What a device produces when it signs. */
export const deviceSignatureSchema = z.object({
  signature: signatureValueSchema,
  publicKey: publicKeySchema,
  signedAt: timestampSchema,
});
export type DeviceSignature = z.infer<typeof deviceSignatureSchema>;

export const signatureSchema = actorSchema.extend({
  ...deviceSignatureSchema.shape,
  id: idSchema,
  documentId: idSchema,
  round: z.int().positive(),
  sha256: sha256Schema,
  /** The signer's confirmed address at the time. Version 1.0.0 did not record it. */
  email: emailSchema.optional(),
  drawing: drawingSchema.optional(),
});
export type Signature = z.infer<typeof signatureSchema>;

const signingKeySchema = z.object({
  id: idSchema,
  userId: idSchema,
  publicKey: publicKeySchema,
  deviceName: nameSchema,
  createdAt: timestampSchema,
  /** When the user agreed to sign electronically with this key. */
  consentedAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
  /** Identifies the session of the device that holds the key. Absent until a key of 1.0.0 is claimed. */
  signedInAt: timestampSchema.optional(),
});
export type SigningKey = z.infer<typeof signingKeySchema>;

/** What a document's readers may know of a signer's key: nothing about the device. */
export const keyValiditySchema = signingKeySchema.omit({
  id: true,
  deviceName: true,
  signedInAt: true,
});
export type KeyValidity = z.infer<typeof keyValiditySchema>;

export const signingCollections = { signatures: signatureSchema, signingKeys: signingKeySchema };
