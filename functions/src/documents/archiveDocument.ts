import { changeDocument } from './changeDocument';
import { setArchived } from '../../../core/engine/drafting';
import type { CallHandler } from '../server/context';

export const archiveDocument: CallHandler<'archiveDocument'> = (context) =>
  changeDocument(context, (state, command) =>
    setArchived(state, command, context.input.isArchived),
  );
