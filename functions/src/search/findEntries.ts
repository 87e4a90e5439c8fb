import { assertThat } from '../../../core/errors';
import { querySearchEntries } from '../../../core/queries/search';
import type { DocumentRow, DocumentStatus } from '../../../core/schemas/document';
import type { SearchCriteria, SearchEntry } from '../../../core/schemas/searchEntry';
import { hasDateRange } from '../../../core/search/searchEntry';
import { listSearchTerms } from '../../../core/search/words';
import type { CallerContext } from '../server/context';
import { toAdminQuery } from '../store/toAdminQuery';
import { requireMembership } from '../workspaces/memberships';

type EntryReference = Pick<SearchEntry, 'id' | 'documentId'>;

/**
 * The status of each query to run, where null is any status. An `in` filter would multiply the
 * other filters past Firestore's limit of 100.
 */
function listQueryStatuses({ status, statuses }: SearchCriteria): (DocumentStatus | null)[] {
  if (!statuses?.length) return [status];
  return [...new Set(status ? [status, ...statuses] : statuses)];
}

/** The matches among the rows that the caller may see, newest first by the filtered date. */
export async function findEntries(
  context: CallerContext,
  criteria: SearchCriteria & { cursor: string | null },
  limit: number,
): Promise<EntryReference[]> {
  await requireMembership(context, criteria.workspaceId);
  assertThat(
    !(hasDateRange(criteria, 'created') && hasDateRange(criteria, 'signed')),
    'invalid_input',
    '`createdFrom` and `createdTo` cannot be combined with `signedFrom` or `signedTo`',
  );
  const terms = listSearchTerms(criteria.text ?? '');
  // Text without a letter or digit has no terms, and a query without terms matches everything.
  if (criteria.text && terms.length === 0) return [];

  const results = await Promise.all(
    listQueryStatuses(criteria).map((status) => {
      const spec = querySearchEntries({ ...criteria, status, terms, userId: context.caller.id });
      // The projection leaves out `prefixes`, which is most of an entry's size.
      return toAdminQuery(context.db, spec).select('id', 'documentId').limit(limit).get();
    }),
  );
  const entries = results
    .flatMap(({ docs }) => docs.map((snapshot) => snapshot.data() as EntryReference))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  // A document whose status changes between two of the queries is in both results.
  return entries.filter(({ id }, index) => id !== entries[index - 1]?.id).slice(0, limit);
}

export function loadRows(
  { store }: CallerContext,
  entries: EntryReference[],
): Promise<DocumentRow[]> {
  const documentIds = entries.map(({ documentId }) => documentId);
  return store.getMany('documents', documentIds);
}
