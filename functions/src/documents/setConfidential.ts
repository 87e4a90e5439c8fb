import { changeDocument } from './changeDocument';
import { changeConfidentiality } from '../../../core/engine/sharing';
import type { CallHandler } from '../server/context';

export const setConfidential: CallHandler<'setConfidential'> = (context) =>
  changeDocument(context, (state, command) =>
    changeConfidentiality(state, command, context.input.isConfidential),
  );
