import { changeDocument } from './changeDocument';
import { createTransition } from '../../../core/engine/transition';
import type { CallHandler } from '../server/context';

export const logDownload: CallHandler<'logDownload'> = (context) =>
  changeDocument(
    context,
    (state) => createTransition(state, { events: [{ action: 'downloaded' }] }),
    { allowGuest: true },
  );
