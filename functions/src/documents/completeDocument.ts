import { loadDocument, stageTransition } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { completeByInitiator } from '../../../core/engine/closing';
import { requireIntactFile } from '../files/requireIntactFile';
import type { CallHandler } from '../server/context';

export const completeDocument: CallHandler<'completeDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const checkedState = await requireIntactFile(context, state);
  await markNoticesRead(context, state.id);
  stageTransition(context, state, (command) => completeByInitiator(checkedState, command));
};
