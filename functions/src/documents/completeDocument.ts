import { stageTransition } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { completeByInitiator } from '../../../core/engine/closing';
import { loadIntactDocument } from '../files/loadIntactDocument';
import type { CallHandler } from '../server/context';

export const completeDocument: CallHandler<'completeDocument'> = async (context) => {
  const { documentId } = context.input;
  const { state, checkedState } = await loadIntactDocument(context, documentId);
  await markNoticesRead(context, documentId);
  stageTransition(context, state, (command) => completeByInitiator(checkedState, command));
};
