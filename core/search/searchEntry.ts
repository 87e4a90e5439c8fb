import { listIndexedTerms } from './words';
import { getReaderIds, getSignedAt, isVisibleToMembers } from '../engine/selectors';
import type { DocumentState } from '../schemas/document';
import { TIMESTAMP_BOUND } from '../schemas/fields';
import { ALL_MEMBERS, type SearchCriteria, type SearchEntry } from '../schemas/searchEntry';

const MAX_TIMESTAMP = TIMESTAMP_BOUND - 1;

/** Each date by which a search can filter has its own range of entry ids. */
const ID_NAMESPACES = { created: '', signed: 'signed_' };
export type SearchDateField = keyof typeof ID_NAMESPACES;

/** Sorts after every character of an id. */
const MAX_ID_SUFFIX = '~';

type DateCriteria = Pick<SearchCriteria, `${SearchDateField}${'From' | 'To'}`>;

/** A later time gives a prefix that sorts earlier. */
function getEntryIdPrefix(field: SearchDateField, time: number): string {
  const invertedTime = String(MAX_TIMESTAMP - time).padStart(String(MAX_TIMESTAMP).length, '0');
  return ID_NAMESPACES[field] + invertedTime;
}

export function hasDateRange(criteria: DateCriteria, field: SearchDateField): boolean {
  return criteria[`${field}From`] !== null || criteria[`${field}To`] !== null;
}

/** The exclusive bounds of the ids of the entries within the criteria's date range. */
export function getEntryIdRange(criteria: DateCriteria): { afterId: string; beforeId: string } {
  const field = hasDateRange(criteria, 'signed') ? 'signed' : 'created';
  return {
    afterId: getEntryIdPrefix(field, criteria[`${field}To`] ?? MAX_TIMESTAMP),
    beforeId: getEntryIdPrefix(field, criteria[`${field}From`] ?? 0) + MAX_ID_SUFFIX,
  };
}

/**
 * Each filter on an entry is an equality, and ids sort by a date, newest first, so Firestore serves
 * any combination of words and filters by merging single-field indexes. An id holds one date, so a
 * signed document has a second entry.
 */
export function toSearchEntries(state: DocumentState): SearchEntry[] {
  const terms = listIndexedTerms(`${state.title} ${state.counterparty ?? ''}`);
  const fields: Omit<SearchEntry, 'id'> = {
    documentId: state.id,
    workspaceId: state.workspaceId,
    audience: isVisibleToMembers(state) ? ALL_MEMBERS : state.initiator.userId,
    confidentialReaderIds: state.isConfidential ? getReaderIds(state) : [],
    kind: state.kind,
    status: state.status,
    isAwaitingFiling: state.filingStatus === 'awaiting' || state.filingStatus === 'rejected',
    prefixes: Object.fromEntries(terms.map((term) => [term, true])),
  };

  const signedAt = getSignedAt(state);
  const idPrefixes = [getEntryIdPrefix('created', state.createdAt)];
  if (signedAt !== null) idPrefixes.push(getEntryIdPrefix('signed', signedAt));
  return idPrefixes.map((idPrefix) => ({ id: `${idPrefix}_${state.id}`, ...fields }));
}
