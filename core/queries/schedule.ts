import type { CollectionName } from '../collections';
import type { QuerySpec } from './querySpec';

function defineDueQuery<Name extends CollectionName>(collection: Name) {
  return ({ now }: { now: number }): QuerySpec<Name> => ({
    collection,
    filters: [['dueAt', '<=', now]],
    orderBy: ['dueAt', 'asc'],
  });
}

export const queryDueAccountDeletions = defineDueQuery('accountDeletions');
export const queryDueDocuments = defineDueQuery('documents');
export const queryDueDraftDeletions = defineDueQuery('draftDeletions');
export const queryDueMemberRemovals = defineDueQuery('memberRemovals');
export const queryDueAbsenceChanges = defineDueQuery('absenceChanges');
export const queryDueFormerMembers = defineDueQuery('formerMembers');
export const queryDueWorkspaceDeletions = defineDueQuery('workspaceDeletions');
