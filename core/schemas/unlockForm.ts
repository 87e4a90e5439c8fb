import { z } from 'zod';

import { LIMITS } from '../limits';

/** What a signer must enter before the key is released. */
export interface UnlockRequirements {
  passphrase: 'none' | 'existing' | 'new';
  needsConsent: boolean;
}

const PASSPHRASE_SCHEMAS = {
  none: z.string(),
  existing: z.string().min(1, 'required'),
  new: z.string().min(LIMITS.passphraseMinLength, 'passphraseTooShort'),
};

export function createUnlockFormSchema({ passphrase, needsConsent }: UnlockRequirements) {
  return z
    .object({
      passphrase: PASSPHRASE_SCHEMAS[passphrase],
      repeatedPassphrase: z.string(),
      hasConsented: z.boolean().refine((value) => value || !needsConsent, 'consentRequired'),
    })
    .refine((values) => passphrase !== 'new' || values.repeatedPassphrase === values.passphrase, {
      path: ['repeatedPassphrase'],
      error: 'passphraseMismatch',
    });
}
export type UnlockFormValues = z.infer<ReturnType<typeof createUnlockFormSchema>>;
