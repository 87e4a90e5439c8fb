import { changeDocument } from './changeDocument';
import { createTransition } from '../../../core/engine/transition';
import type { CallHandler } from '../server/context';

export const logView: CallHandler<'logView'> = (context) =>
  changeDocument(context, (state) => createTransition(state, { events: [{ action: 'viewed' }] }));
