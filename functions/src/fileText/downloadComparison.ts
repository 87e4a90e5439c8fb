import { readTextSource, rethrowTextError } from './readTextSource';
import { assertThat } from '../../../core/errors';
import type { FileInfo } from '../../../core/schemas/file';
import { loadVisibleFile } from '../files/visibleFile';
import { runPdfTask } from '../pdf/runPdfTask';
import type { CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

interface ComparisonParams {
  documentId: string;
  oldFile: FileInfo;
  newFile: FileInfo;
}

export const comparisonRoute: FileRoute<ComparisonParams> = {
  name: 'comparison',
  method: 'GET',
  async handle(context, { documentId, oldFile, newFile }) {
    const oldBytes = await readTextSource(context, documentId, oldFile);
    const newBytes = await readTextSource(context, documentId, newFile);
    return {
      json: await runPdfTask(context, 'compareText', oldBytes, newBytes).catch(rethrowTextError),
    };
  },
};

export const getComparisonUrl: CallHandler<'getComparisonUrl'> = async (context) => {
  const { documentId, round } = context.input;
  const { state, file: oldFile } = await loadVisibleFile(context, context.input);
  const newFile = state.sentFile;
  assertThat(
    newFile && round < state.round,
    'not_found',
    `\`round\` ${round} is not before the current round ${state.round}`,
  );
  const url = createFileUrl(context, comparisonRoute, { documentId, oldFile, newFile });
  return { url, sha256: newFile.sha256 };
};
