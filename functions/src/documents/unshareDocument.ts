import { changeDocument } from './changeDocument';
import { removeShare } from '../../../core/engine/sharing';
import type { CallHandler } from '../server/context';

export const unshareDocument: CallHandler<'unshareDocument'> = (context) =>
  changeDocument(context, (state, command) => removeShare(state, command, context.input.userId));
