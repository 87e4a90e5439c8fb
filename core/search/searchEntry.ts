import type { DocumentState } from '../schemas/document';
import { TIMESTAMP_BOUND } from '../schemas/fields';
import { ALL_MEMBERS, type SearchEntry } from '../schemas/searchEntry';
import { foldForSearch } from '../text';

const MAX_PREFIX_LENGTH = 24;

function splitWords(text: string): string[] {
  return foldForSearch(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/**
 * Each filter on an entry is an equality, and ids sort newest first, so Firestore serves any
 * combination of words and filters by merging single-field indexes.
 */
export function toSearchEntry(state: DocumentState): SearchEntry {
  const prefixes = splitWords(`${state.title} ${state.counterparty ?? ''}`).flatMap(listPrefixes);
  return {
    id: `${TIMESTAMP_BOUND - state.createdAt}_${state.id}`,
    documentId: state.id,
    workspaceId: state.workspaceId,
    audience: state.status === 'draft' ? state.initiator.userId : ALL_MEMBERS,
    kind: state.kind,
    status: state.status,
    filingStatus: state.filingStatus,
    prefixes: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
  };
}
