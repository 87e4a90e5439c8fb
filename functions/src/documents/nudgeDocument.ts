import { changeDocument } from './changeDocument';
import { nudgePending } from '../../../core/engine/reminders';
import type { CallHandler } from '../server/context';

export const nudgeDocument: CallHandler<'nudgeDocument'> = (context) =>
  changeDocument(context, nudgePending);
