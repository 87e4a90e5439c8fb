import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  allowEmpty,
  digitsSchema,
  emailSchema,
  idSchema,
  languageSchema,
  multilineSchema,
  nameSchema,
  optionalNameSchema,
  timestampSchema,
  titleSchema,
} from './fields';
import { drawingSchema } from './signatureMark';

/** The trunk prefix in "+44 (0)20", which is not dialled after a country code. Italy's zero is dialled. */
const TRUNK_PREFIX_PATTERN = /^((?:\+|00)(?!39)\d{1,3})\(0\)/;

const phoneSchema = digitsSchema
  .overwrite((phone) => phone.replace(TRUNK_PREFIX_PATTERN, '$1').replace(/[().]/g, ''))
  .regex(/^(\+?\d{5,15})?$/, 'phone');

const personalDetailsSchema = z.object({
  fullName: nameSchema,
  position: allowEmpty(optionalNameSchema),
  phone: allowEmpty(phoneSchema),
});

export const userSchema = personalDetailsSchema.extend({
  id: idSchema,
  authId: idSchema,
  email: emailSchema,
  /** Empty until a new user has saved the profile. */
  fullName: optionalNameSchema,
  /** The newest signing key in base64; empty before the first signature. */
  publicKey: z.string(),
  drawing: drawingSchema.optional(),
  language: languageSchema,
  /** The IANA zone of the device last used, for times in mail. Absent until a device reports one. */
  timeZone: z.string().optional(),
  emailNoticesEnabled: z.boolean(),
  /** A token is valid only while its `sessionEpoch` claim equals this value. */
  sessionEpoch: z.int(),
  /** The `signedInAt` claim of each session that was ended by the revocation of its key. */
  revokedSignIns: z.array(timestampSchema).optional(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const bankDetailsSchema = z.object({
  bankName: titleSchema,
  accountNumber: digitsSchema.regex(/^\d{20}$/, 'accountNumber'),
  bankCode: digitsSchema.regex(/^\d{9}$/, 'bankCode'),
});

const companyDetailsSchema = z.object({
  legalName: titleSchema,
  taxId: digitsSchema.regex(/^(\d{10}|\d{12})$/, 'taxId'),
  address: multilineSchema.min(1, 'required').max(LIMITS.addressLength, 'addressTooLong'),
});

/** A section of a form that parses to null when all of its fields are blank. */
function allowBlankSection<Schema extends z.ZodObject<Record<string, z.ZodString>>>(
  schema: Schema,
) {
  return z.preprocess(
    (fields: z.input<Schema>) =>
      Object.values<string>(fields).some((text) => text.trim()) ? fields : null,
    schema.nullable(),
  ) as z.ZodType<z.output<Schema> | null, z.input<Schema>>;
}

export const profileSchema = z.object({
  personal: personalDetailsSchema,
  bank: allowBlankSection(bankDetailsSchema),
  company: allowBlankSection(companyDetailsSchema),
});
export type ProfileInput = z.input<typeof profileSchema>;
export type Profile = z.output<typeof profileSchema>;

/** The sections that only their owner can read. Each is stored with `userId` and `updatedAt`. */
export const PRIVATE_SECTIONS = ['bank', 'company'] as const;
export type PrivateSection = (typeof PRIVATE_SECTIONS)[number];

export function getPrivateSectionPath(userId: string, section: PrivateSection): string {
  return `users/${userId}/private/${section}`;
}

/** A user's name and position, copied into a record at the time of writing. */
export const personSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  position: z.string().nullable(),
  /** Set on someone who takes part as a guest of the workspace. */
  isGuest: z.boolean().optional(),
});
export type Person = z.infer<typeof personSchema>;

/** Someone who holds a turn or acts on it. A delegate has `onBehalfOf`, the person whose turn it is. */
export const actorSchema = personSchema.extend({ onBehalfOf: personSchema.optional() });
export type Actor = z.infer<typeof actorSchema>;

/** What is needed to show a name, which is marked if it is a guest's or a delegate's. */
export type PersonLabel = Pick<Person, 'fullName' | 'isGuest'> & {
  onBehalfOf?: Pick<Person, 'fullName'>;
};

export function toPerson(user: User): Person {
  return { userId: user.id, fullName: user.fullName || user.email, position: user.position };
}

/** Only the `Person` fields of a larger record, such as a membership. */
export function pickPerson({ userId, fullName, position, isGuest }: Person): Person {
  return { userId, fullName, position, ...(isGuest && { isGuest }) };
}
