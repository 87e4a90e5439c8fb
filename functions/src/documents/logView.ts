import { loadDocument, stageTransition } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { createTransition } from '../../../core/engine/transition';
import type { DocumentState } from '../../../core/schemas/document';
import { loadVisibleFile } from '../files/downloadFile';
import { readFile } from '../files/fileStore';
import { hashBytes } from '../files/hashBytes';
import type { CallHandler } from '../server/context';
import type { ServerParts } from '../server/parts';

export const logView: CallHandler<'logView'> = async (context) => {
  const { input } = context;
  const [state] = await Promise.all([
    loadDocument(context, input.documentId),
    markNoticesRead(context, input.documentId),
  ]);
  const roundFile = input.round === null ? null : (await loadVisibleFile(context, input)).file;
  const corruptFileId = await recheckCorruptFile(context, state);
  stageTransition(context, state, () =>
    createTransition(
      { ...state, corruptFileId },
      { events: [{ action: 'viewed', sha256: roundFile?.sha256 }] },
    ),
  );
};

/** The next `corruptFileId`. A file that is restored from a backup can be signed and exported again. */
async function recheckCorruptFile(
  parts: ServerParts,
  { file, corruptFileId }: DocumentState,
): Promise<string | null> {
  if (file?.fileId !== corruptFileId) return corruptFileId;
  return hashBytes(await readFile(parts, file)) === file.sha256 ? null : corruptFileId;
}
