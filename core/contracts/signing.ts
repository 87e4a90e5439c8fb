import { defineContract, noOutput } from './defineContract';
import { nameSchema } from '../schemas/fields';
import { publicKeySchema } from '../schemas/signature';

export const signingContracts = {
  registerKey: defineContract(
    'mutation',
    { publicKey: publicKeySchema, deviceName: nameSchema },
    noOutput,
  ),
};
