import { retainReceipt } from './retainReceipt';
import { appendFilingOutcome } from '../../../core/engine/filing';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import type { CallHandler } from '../server/context';

export const recordFilingOutcome: CallHandler<'recordFilingOutcome'> = async (context) => {
  const { documentId, receiptId, ...fields } = context.input;
  const state = await loadDocument(context, documentId);
  const receipt = await retainReceipt(context, documentId, receiptId);
  stageTransition(context, state, (command) =>
    appendFilingOutcome(state, command, { ...fields, receipt }),
  );
};
