import type { MemberScope } from './inbox';
import type { FieldFilter, QuerySpec } from './querySpec';
import { ALL_MEMBERS, type SearchCriteria } from '../schemas/searchEntry';
import { getEntryIdRange } from '../search/searchEntry';

const RECORD_ID = '__name__';

interface SearchParams extends MemberScope, Omit<SearchCriteria, 'text' | 'statuses'> {
  terms: string[];
  /** The id of the previous page's last entry. */
  cursor: string | null;
}

/** Every index ends in the record id, so the id range needs no composite index. */
export function querySearchEntries(params: SearchParams): QuerySpec<'searchEntries'> {
  const { kind, status, isAwaitingFiling, cursor } = params;
  const { afterId, beforeId } = getEntryIdRange(params);
  const filters: FieldFilter[] = [
    ['workspaceId', '==', params.workspaceId],
    ...params.terms.map((term): FieldFilter => [`prefixes.${term}`, '==', true]),
    [RECORD_ID, '>', cursor ?? afterId],
    [RECORD_ID, '<', beforeId],
  ];
  if (kind) filters.push(['kind', '==', kind]);
  if (status) filters.push(['status', '==', status]);
  if (isAwaitingFiling) filters.push(['isAwaitingFiling', '==', true]);

  const anyOf: FieldFilter[] = [
    ['audience', 'in', [ALL_MEMBERS, params.userId]],
    ['confidentialReaderIds', 'array-contains', params.userId],
  ];
  return { collection: 'searchEntries', filters, anyOf, orderBy: [RECORD_ID, 'asc'] };
}
