import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { unchainedEventSchema } from '../schemas/auditEvent';
import { allowAbsent, idSchema, nameSchema } from '../schemas/fields';
import { keyValiditySchema, publicKeySchema } from '../schemas/signature';

export const signingContracts = {
  /** `replacedPublicKey` is the key that the device held before, which is revoked. */
  registerKey: defineContract(
    'mutation',
    {
      publicKey: publicKeySchema,
      deviceName: nameSchema,
      replacedPublicKey: allowAbsent(publicKeySchema),
    },
    noOutput,
  ),
  revokeKey: defineContract('mutation', { publicKey: publicKeySchema }, noOutput),
  getSignedEvents: defineContract(
    'query',
    { documentId: idSchema },
    z.object({ events: z.array(unchainedEventSchema) }),
  ),
  getSignerKeys: defineContract(
    'query',
    { documentId: idSchema },
    z.object({ keys: z.array(keyValiditySchema) }),
  ),
};
