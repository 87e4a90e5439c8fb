import { changeDocument } from './changeDocument';
import { setDeadline } from '../../../core/engine/reminders';
import type { CallHandler } from '../server/context';

export const changeDeadline: CallHandler<'changeDeadline'> = (context) =>
  changeDocument(context, (state, command) => setDeadline(state, command, context.input.deadline));
