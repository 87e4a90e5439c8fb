import { defineContract, noOutput } from './defineContract';
import { idSchema } from '../schemas/fields';

export const batchContracts = {
  finishBatch: defineContract('mutation', { batchId: idSchema }, noOutput),
};
