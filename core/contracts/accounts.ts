import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import {
  allowAbsent,
  digitsSchema,
  emailSchema,
  idSchema,
  languageSchema,
} from '../schemas/fields';
import { publicKeySchema } from '../schemas/signature';
import { SIGN_IN } from '../signIn';

const email = emailSchema;
const code = digitsSchema.regex(/^\d+$/).length(SIGN_IN.codeLength);
const pushToken = z.string().min(1).max(4096);
/** A Firebase custom token. */
const signInOutput = z.object({ token: z.string() });

/** What the URL of `getPersonalDataUrl` serves. */
export const PERSONAL_DATA_FILE = { name: 'quillane-my-data.json', mimeType: 'application/json' };

export const accountContracts = {
  /** `language` applies to an address that has no profile yet. */
  requestCode: defineContract('public', { email, language: allowAbsent(languageSchema) }, noOutput),
  verifyCode: defineContract('public', { email, code }, signInOutput),
  verifySignInLink: defineContract(
    'public',
    { email, linkToken: z.string().max(200) },
    signInOutput,
  ),
  registerDevice: defineContract(
    'mutation',
    {
      publicKey: allowAbsent(publicKeySchema),
      pushToken: allowAbsent(z.object({ token: pushToken, platform: z.string().max(20) })),
    },
    noOutput,
  ),
  deletePushToken: defineContract('public', { userId: idSchema, token: pushToken }, noOutput),
  getPersonalDataUrl: defineContract('query', {}, z.object({ url: z.string() })),
  signOutEverywhere: defineContract('mutation', {}, noOutput),
  deleteAccount: defineContract('mutation', {}, noOutput),
};
