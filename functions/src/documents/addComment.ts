import { changeDocument } from './changeDocument';
import { appendComment } from '../../../core/engine/commenting';
import type { CallHandler } from '../server/context';

export const addComment: CallHandler<'addComment'> = (context) =>
  changeDocument(context, (state, command) => appendComment(state, command, context.input));
