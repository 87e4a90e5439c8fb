import { retainReceipt } from './retainReceipt';
import { appendFiling } from '../../../core/engine/filing';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import type { CallHandler } from '../server/context';

export const recordFiling: CallHandler<'recordFiling'> = async (context) => {
  const { documentId, receiptId, ...fields } = context.input;
  const state = await loadDocument(context, documentId);
  const receipt = await retainReceipt(context, documentId, receiptId);
  stageTransition(context, state, (command) =>
    appendFiling(state, command, { ...fields, receipt }),
  );
};
