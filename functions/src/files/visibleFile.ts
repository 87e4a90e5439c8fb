import { toGuestView } from '../../../core/engine/guestView';
import { getVisibleFile } from '../../../core/engine/selectors';
import { assertThat } from '../../../core/errors';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { loadDocument } from '../documents/changeDocument';
import type { CallerContext } from '../server/context';

/** The file that the caller may open: the current one, or that of a `round` that they were on. */
export async function findVisibleFile(
  { store, caller }: CallerContext,
  state: DocumentState,
  round: number | null,
): Promise<FileInfo | null> {
  if (state.guestIds.includes(caller.id)) {
    assertThat(round === null || round === state.round, 'not_found');
    return toGuestView(state).sentFile;
  }
  if (round === null) return getVisibleFile(state, caller.id);
  if (round === state.round) return state.sentFile;

  const earlierRound = await store.get('rounds', getRoundId(state.id, round));
  assertThat(earlierRound, 'not_found', `Document ${state.id} has no round ${round}`);
  assertThat(
    earlierRound.readerIds.includes(caller.id),
    'document_access_denied',
    `User ${caller.id} was not a reader of round ${round}`,
  );
  return earlierRound.file;
}

export async function loadVisibleFile(
  context: CallerContext,
  { documentId, round }: { documentId: string; round: number | null },
): Promise<{ state: DocumentState; file: FileInfo }> {
  const state = await loadDocument(context, documentId, { allowGuest: true });
  const file = await findVisibleFile(context, state, round);
  assertThat(file, 'file_missing', `Document ${documentId} has no file`);
  return { state, file };
}
