import { z } from 'zod';

import { defineContract, noOutput } from './defineContract';
import { idSchema, nameSchema } from '../schemas/fields';
import { keyValiditySchema, publicKeySchema } from '../schemas/signature';

export const signingContracts = {
  registerKey: defineContract(
    'mutation',
    { publicKey: publicKeySchema, deviceName: nameSchema },
    noOutput,
  ),
  revokeKey: defineContract('mutation', { publicKey: publicKeySchema }, noOutput),
  getSignerKeys: defineContract(
    'query',
    { documentId: idSchema },
    z.object({ keys: z.array(keyValiditySchema) }),
  ),
};
