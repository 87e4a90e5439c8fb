import { loadDocument, stageTransition } from './changeDocument';
import { HOUR_MS, MINUTE_MS } from '../../../core/durations';
import { clearIntegrityFailure } from '../../../core/engine/integrity';
import { createTransition } from '../../../core/engine/transition';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileInfo, ViewSource } from '../../../core/schemas/file';
import { hashStoredFile } from '../files/hashStoredFile';
import type { CallerContext } from '../server/context';
import { runUnitOfWork } from '../store/runUnitOfWork';

const PAIRING_WINDOW_MS = MINUTE_MS;
/** A document can stay open for a working day before its reader uses Find. */
const TEXT_WINDOW_MS = 8 * HOUR_MS;

interface View {
  source: ViewSource;
  /** Null for a draft that has no file yet. */
  file: FileInfo | null;
  pairsWithDownload?: boolean | null;
}

/** Stages the `viewed` event of an open. A view of a file that has been restored lifts its block. */
export async function stageView(
  context: CallerContext,
  state: DocumentState,
  view: View,
): Promise<void> {
  // An open must not make a concurrent signature run out of retries.
  context.store.retryPriority = 'low';
  const { file } = view;
  const isLogged = await pairWithLoggedView(context, state.id, view);
  const isRestored =
    file?.fileId === state.corruptFileId && (await hashStoredFile(context, file)) === file.sha256;

  stageTransition(context, state, ({ at }) =>
    createTransition(isRestored ? clearIntegrityFailure(state, file, at) : state, {
      events: isLogged ? [] : [{ action: 'viewed', sha256: file?.sha256 }],
    }),
  );
}

/** For a file route: checks that the caller may still open the document, and commits the view. */
export function commitView(
  requestContext: CallerContext,
  documentId: string,
  view: View,
): Promise<void> {
  return runUnitOfWork(requestContext, async (context) => {
    const [state] = await Promise.all([
      loadDocument(context, documentId, { allowGuest: true }),
      // Prefetched for `pairWithLoggedView`.
      context.store.get('unpairedViews', getViewId(context, documentId, view)),
    ]);
    await stageView(context, state, view);
  });
}

function getViewId({ caller }: CallerContext, documentId: string, { file }: View): string {
  return `${caller.id}_${file?.fileId ?? documentId}`;
}

/**
 * An open in the app reaches the server as a download and a `logView` call with `pairsWithDownload`,
 * in either order. The first logs the event. This returns true, once, for the other, and for each
 * later read of the file's text.
 */
async function pairWithLoggedView(
  context: CallerContext,
  documentId: string,
  view: View,
): Promise<boolean> {
  const { store, clock } = context;
  const { source, pairsWithDownload } = view;
  const id = getViewId(context, documentId, view);
  const loggedView = await store.get('unpairedViews', id);
  const now = clock.now();
  if (source === 'text' && loggedView && loggedView.coversTextUntil > now) return true;

  const canPair = source === 'download' || pairsWithDownload;
  const isPaired = Boolean(
    canPair && loggedView && loggedView.source !== source && loggedView.expiresAt > now,
  );
  const expiresAt = canPair && !isPaired ? now + PAIRING_WINDOW_MS : 0;
  const coversTextUntil = now + TEXT_WINDOW_MS;
  store.save(
    'unpairedViews',
    { id, source, expiresAt, coversTextUntil },
    { deleteAt: coversTextUntil },
  );
  return isPaired;
}
