import { changeDocument } from './changeDocument';
import { completeByInitiator } from '../../../core/engine/closing';
import type { CallHandler } from '../server/context';

export const completeDocument: CallHandler<'completeDocument'> = (context) =>
  changeDocument(context, completeByInitiator);
