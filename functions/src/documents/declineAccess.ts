import { changeDocument } from './changeDocument';
import { removeAccessRequest } from '../../../core/engine/accessRequests';
import type { CallHandler } from '../server/context';

export const declineAccess: CallHandler<'declineAccess'> = (context) =>
  changeDocument(context, (state, command) =>
    removeAccessRequest(state, command, context.input.userId),
  );
