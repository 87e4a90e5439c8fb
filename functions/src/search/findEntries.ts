import { querySearchEntries } from '../../../core/queries/search';
import type { DocumentRow } from '../../../core/schemas/document';
import type { SearchCriteria, SearchEntry } from '../../../core/schemas/searchEntry';
import { listSearchTerms } from '../../../core/search/words';
import type { CallerContext } from '../server/context';
import { toAdminQuery } from '../store/toAdminQuery';
import { requireMembership } from '../workspaces/memberships';

type EntryReference = Pick<SearchEntry, 'id' | 'documentId'>;

/** The matches among the rows that the caller may see, newest first. */
export async function findEntries(
  context: CallerContext,
  { text, ...criteria }: SearchCriteria & { cursor: string | null },
  limit: number,
): Promise<EntryReference[]> {
  await requireMembership(context, criteria.workspaceId);
  const terms = listSearchTerms(text ?? '');
  // Text without a letter or digit begins no word. Without terms, the query would match everything.
  if (text && terms.length === 0) return [];

  const spec = querySearchEntries({ ...criteria, terms, userId: context.caller.id });
  // The projection leaves out `prefixes`, which is most of an entry's size.
  const { docs } = await toAdminQuery(context.db, spec)
    .select('id', 'documentId')
    .limit(limit)
    .get();
  return docs.map((snapshot) => snapshot.data() as EntryReference);
}

export function loadRows(
  { store }: CallerContext,
  entries: EntryReference[],
): Promise<DocumentRow[]> {
  const documentIds = entries.map(({ documentId }) => documentId);
  return store.getMany('documents', documentIds);
}
