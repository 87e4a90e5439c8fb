import { getBatchKey, releaseBatch } from './enqueueMessages';
import type { CallHandler } from '../server/context';

export const finishBatch: CallHandler<'finishBatch'> = async (context) => {
  releaseBatch(context, getBatchKey(context.caller.id, context.input.batchId));
};
