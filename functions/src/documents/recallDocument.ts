import { changeDocument } from './changeDocument';
import { recallRound } from '../../../core/engine/closing';
import type { CallHandler } from '../server/context';

export const recallDocument: CallHandler<'recallDocument'> = (context) =>
  changeDocument(context, (state, command) => recallRound(state, command, context.input.comment));
