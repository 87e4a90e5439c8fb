import type { MemberScope } from './inbox';
import type { FieldFilter, QuerySpec } from './querySpec';
import { ALL_MEMBERS, type SearchCriteria } from '../schemas/searchEntry';
import { getEntryIdPrefix } from '../search/searchEntry';

const RECORD_ID = '__name__';
/** Sorts after every character of an id. */
const MAX_ID_SUFFIX = '~';

interface SearchParams extends MemberScope, Omit<SearchCriteria, 'text'> {
  terms: string[];
  /** The id of the previous page's last entry. */
  cursor: string | null;
}

/** Every index ends in the record id, so the id range needs no composite index. */
export function querySearchEntries(params: SearchParams): QuerySpec<'searchEntries'> {
  const { kind, status, isAwaitingFiling, createdFrom, createdTo, cursor } = params;
  const filters: FieldFilter[] = [
    ['workspaceId', '==', params.workspaceId],
    ...params.terms.map((term): FieldFilter => [`prefixes.${term}`, '==', true]),
  ];
  if (kind) filters.push(['kind', '==', kind]);
  if (status) filters.push(['status', '==', status]);
  if (isAwaitingFiling) filters.push(['isAwaitingFiling', '==', true]);

  if (cursor !== null) filters.push([RECORD_ID, '>', cursor]);
  else if (createdTo !== null) filters.push([RECORD_ID, '>', getEntryIdPrefix(createdTo)]);
  if (createdFrom !== null)
    filters.push([RECORD_ID, '<', getEntryIdPrefix(createdFrom) + MAX_ID_SUFFIX]);
  const anyOf: FieldFilter[] = [
    ['audience', 'in', [ALL_MEMBERS, params.userId]],
    ['confidentialReaderIds', 'array-contains', params.userId],
  ];
  return { collection: 'searchEntries', filters, anyOf, orderBy: [RECORD_ID, 'asc'] };
}
