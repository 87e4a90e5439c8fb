import { z } from 'zod';

import { LIMITS } from '../limits';
import { normalizeDigits, normalizeMultiline, normalizeSingleLine } from '../text';

// Each issue message is a translation key below `validation`.

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Exclusive bound of a timestamp, in the year 2286. Sort keys rely on its 13 digits. */
export const TIMESTAMP_BOUND = 1e13;
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative().lt(TIMESTAMP_BOUND);

export const languageSchema = z.enum(['en', 'ru']);
export type Language = z.infer<typeof languageSchema>;

export const singleLineSchema = z.string().overwrite(normalizeSingleLine);
export const multilineSchema = z.string().overwrite(normalizeMultiline);
export const digitsSchema = z.string().overwrite(normalizeDigits);

export const optionalNameSchema = singleLineSchema.max(LIMITS.nameLength, 'nameTooLong');
export const nameSchema = optionalNameSchema.min(1, 'required');

export const optionalTitleSchema = singleLineSchema.max(LIMITS.titleLength, 'titleTooLong');
export const titleSchema = optionalTitleSchema.min(1, 'required');

export const optionalCommentSchema = multilineSchema.max(LIMITS.commentLength, 'commentTooLong');
export const commentTextSchema = optionalCommentSchema.min(1, 'required');

// Accepts internationalized addresses, and excludes each character that has a meaning in a header.
const EMAIL_PATTERN =
  /^[^\s@"(),:;<>[\\\]]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailSchema = singleLineSchema
  .overwrite((email) => email.replace(/\p{Cf}/gu, '').toLowerCase())
  .max(254, { error: 'email', abort: true })
  .regex(EMAIL_PATTERN, 'email');

/** An optional text field. Absent, null and empty values all parse to null. */
export function allowEmpty(schema: z.ZodString) {
  return schema.nullish().transform((text) => text || null);
}

/** An optional field. The callable protocol encodes undefined as null, so both parse to null. */
export function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}
