import { readFile } from './fileStore';
import type { ParsedCallInput } from '../../../core/contracts';
import { getVisibleFile } from '../../../core/engine/selectors';
import { assertThat } from '../../../core/errors';
import { toSafeFileName } from '../../../core/fileNames';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { loadDocument } from '../documents/changeDocument';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

/** The file that the caller may open: the current one, or that of an earlier round that they were on. */
export async function loadVisibleFile(
  context: CallerContext,
  { documentId, round }: ParsedCallInput<'getFileUrl'>,
): Promise<{ state: DocumentState; file: FileInfo }> {
  const state = await loadDocument(context, documentId);
  if (round === null || round === state.round) {
    const file = round === null ? getVisibleFile(state, context.caller.id) : state.sentFile;
    assertThat(file, 'file_missing');
    return { state, file };
  }

  const earlierRound = await context.store.get('rounds', getRoundId(documentId, round));
  assertThat(earlierRound, 'not_found');
  assertThat(earlierRound.readerIds.includes(context.caller.id), 'document_access_denied');
  return { state, file: earlierRound.file };
}

export const downloadRoute: FileRoute<{ documentId: string; file: FileInfo }> = {
  name: 'download',
  method: 'GET',
  async handle(context, { documentId, file }) {
    await loadDocument(context, documentId);
    const bytes = await readFile(context, file);
    return {
      bytes,
      contentType: 'application/pdf',
      fileName: toSafeFileName(file.fileName, 'pdf'),
    };
  },
};

export const getFileUrl: CallHandler<'getFileUrl'> = async (context) => {
  const { state, file } = await loadVisibleFile(context, context.input);
  const url = createFileUrl(context, downloadRoute, { documentId: state.id, file });
  return { url, sha256: file.sha256, serverTime: context.clock.now() };
};
