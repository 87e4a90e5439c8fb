import { z } from 'zod';

import { idSchema, languageSchema, sha256Schema, timestampSchema } from './fields';
import { reservationSchema } from './request';
import { userSchema } from './user';

/** The SHA-256 of a normalized e-mail address. */
const accountIdSchema = sha256Schema;

const accountSchema = z.object({ id: accountIdSchema, userId: idSchema });

/** The keyed hashes of the code and the link in an address's latest sign-in mail. */
const signInCodeSchema = z.object({
  id: accountIdSchema,
  codeHash: sha256Schema,
  linkTokenHash: sha256Schema,
  attemptCount: z.int().nonnegative(),
  language: languageSchema,
  expiresAt: timestampSchema,
  /** What a sign-in with this code gives back to the source that requested it. */
  reservations: z.array(reservationSchema).optional(),
});
export type SignInCode = z.infer<typeof signInCodeSchema>;

/** The wrong codes of an address since its last sign-in. It has no TTL, so slow guessing adds up. */
const signInFailuresSchema = z.object({ id: accountIdSchema, failureCount: z.int().positive() });

/** A deleted user whose remaining records are still to be erased. The id is the user id. */
const accountDeletionSchema = z.object({ id: idSchema, dueAt: timestampSchema });

export const accountCollections = {
  users: userSchema,
  accounts: accountSchema,
  signInCodes: signInCodeSchema,
  signInFailures: signInFailuresSchema,
  accountDeletions: accountDeletionSchema,
};
