import { listPrefixes } from './words';
import { getReaderIds, isVisibleToMembers } from '../engine/selectors';
import type { DocumentState } from '../schemas/document';
import { TIMESTAMP_BOUND } from '../schemas/fields';
import { ALL_MEMBERS, type SearchEntry } from '../schemas/searchEntry';

const MAX_TIMESTAMP = TIMESTAMP_BOUND - 1;

/** A later time gives a prefix that sorts earlier. */
export function getEntryIdPrefix(createdAt: number): string {
  return String(MAX_TIMESTAMP - createdAt).padStart(String(MAX_TIMESTAMP).length, '0');
}

/**
 * Each filter on an entry is an equality, and ids sort newest first, so Firestore serves any
 * combination of words and filters by merging single-field indexes.
 */
export function toSearchEntry(state: DocumentState): SearchEntry {
  const prefixes = listPrefixes(`${state.title} ${state.counterparty ?? ''}`);
  return {
    id: `${getEntryIdPrefix(state.createdAt)}_${state.id}`,
    documentId: state.id,
    workspaceId: state.workspaceId,
    audience: isVisibleToMembers(state) ? ALL_MEMBERS : state.initiator.userId,
    confidentialReaderIds: state.isConfidential ? getReaderIds(state) : [],
    kind: state.kind,
    status: state.status,
    isAwaitingFiling: state.filingStatus === 'awaiting' || state.filingStatus === 'rejected',
    prefixes: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
  };
}
