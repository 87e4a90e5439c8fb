import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  allowEmpty,
  digitsSchema,
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  optionalNameSchema,
  singleLineSchema,
  timestampSchema,
  titleSchema,
} from './fields';

const phoneSchema = digitsSchema
  .overwrite((phone) => phone.replace(/[().]/g, ''))
  .regex(/^(\+?\d{5,15})?$/, 'phone');

export const personalDetailsSchema = z.object({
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
  language: languageSchema,
  emailNoticesEnabled: z.boolean(),
  /** A token is valid only while its `sessionEpoch` claim equals this value. */
  sessionEpoch: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const bankDetailsInputSchema = z.object({
  bankName: titleSchema,
  accountNumber: digitsSchema.regex(/^\d{20}$/, 'accountNumber'),
  bankCode: digitsSchema.regex(/^\d{9}$/, 'bankCode'),
});

export const companyDetailsInputSchema = z.object({
  legalName: titleSchema,
  taxId: digitsSchema.regex(/^(\d{10}|\d{12})$/, 'taxId'),
  address: singleLineSchema.min(1, 'required').max(LIMITS.addressLength, 'addressTooLong'),
});

const privateRecordFields = { userId: idSchema, updatedAt: timestampSchema };

/** Stored at `users/{userId}/private/bank`. */
export const bankDetailsSchema = bankDetailsInputSchema.extend(privateRecordFields);
export type BankDetails = z.infer<typeof bankDetailsSchema>;

/** Stored at `users/{userId}/private/company`. */
export const companyDetailsSchema = companyDetailsInputSchema.extend(privateRecordFields);
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

/** A user's name and position, copied into a record at the time of writing. */
export const personSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  position: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export function toPerson(user: User): Person {
  return { userId: user.id, fullName: user.fullName || user.email, position: user.position };
}
