import { readTextSource, rethrowTextError } from './readTextSource';
import type { FileInfo } from '../../../core/schemas/file';
import { loadVisibleFile } from '../files/visibleFile';
import { runPdfTask } from '../pdf/runPdfTask';
import type { CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

export const textRoute: FileRoute<{ documentId: string; file: FileInfo }> = {
  name: 'text',
  method: 'GET',
  async handle(context, { documentId, file }) {
    const bytes = await readTextSource(context, documentId, file);
    return { json: await runPdfTask(context, 'extractText', bytes).catch(rethrowTextError) };
  },
};

export const getTextUrl: CallHandler<'getTextUrl'> = async (context) => {
  const { state, file } = await loadVisibleFile(context, context.input);
  const url = createFileUrl(context, textRoute, { documentId: state.id, file });
  return { url, sha256: file.sha256 };
};
