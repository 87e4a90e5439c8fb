import { loadDocument } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { stageView } from './stageView';
import { findVisibleFile } from '../files/visibleFile';
import type { CallHandler } from '../server/context';

export const logView: CallHandler<'logView'> = async (context) => {
  const { documentId, round, pairsWithDownload } = context.input;
  const [state] = await Promise.all([
    loadDocument(context, documentId, { allowGuest: true }),
    markNoticesRead(context, documentId),
  ]);
  const file = await findVisibleFile(context, state, round);
  await stageView(context, state, { source: 'logView', file, pairsWithDownload });
};
