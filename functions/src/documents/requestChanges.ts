import { changeDocument } from './changeDocument';
import { appendChangeRequest } from '../../../core/engine/changeRequests';
import type { CallHandler } from '../server/context';

export const requestChanges: CallHandler<'requestChanges'> = (context) =>
  changeDocument(
    context,
    (state, command) => appendChangeRequest(state, command, context.input.text),
    { allowGuest: true },
  );
