import type { CollectionRecord } from '../collections';
import { assertThat } from '../errors';
import { assertAllowed } from './permissions';
import { getReaderIds, getVisibleFile } from './selectors';
import {
  type Command,
  createTransition,
  excludeActor,
  getNextRecordId,
  type Transition,
} from './transition';
import type { DocumentState } from '../schemas/document';

/** One comment record, or none when `text` is null. */
export function createCommentRecords(
  state: DocumentState,
  { actor, at }: Command,
  text: string | null,
  page: number | null = null,
): CollectionRecord[] {
  if (text === null) return [];
  const id = getNextRecordId(state);
  const linkedFile = page === null ? null : getVisibleFile(state, actor.userId);
  const record = {
    ...actor,
    id,
    documentId: state.id,
    round: state.round,
    page,
    ...(linkedFile && { sha256: linkedFile.sha256 }),
    text,
    createdAt: at,
  };
  return [{ collection: 'comments', record }];
}

export function appendComment(
  state: DocumentState,
  command: Command,
  { text, page }: { text: string; page: number | null },
): Transition {
  assertAllowed(state, command.actor.userId, 'comment');
  const pageCount = getVisibleFile(state, command.actor.userId)?.pageCount ?? 0;
  assertThat(page === null || page <= pageCount, 'page_out_of_range');
  return createTransition(state, {
    events: [{ action: 'commented', detail: text }],
    notices: [
      { type: 'commented', userIds: excludeActor(getReaderIds(state), command), detail: text },
    ],
    records: createCommentRecords(state, command, text, page),
  });
}
