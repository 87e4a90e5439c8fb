import type { CollectionName } from '../collections';
import type { QuerySpec } from './querySpec';

function defineUserQuery<Name extends CollectionName>(collection: Name, ownerField = 'userId') {
  return ({ userId }: { userId: string }): QuerySpec<Name> => ({
    collection,
    filters: [[ownerField, '==', userId]],
  });
}

export const queryUserAuditEvents = defineUserQuery('auditEvents');
export const queryUserComments = defineUserQuery('comments');
export const queryUserDocuments = defineUserQuery('documents', 'initiatorId');
export const queryUserNotices = defineUserQuery('notices');
export const queryUserPushTokens = defineUserQuery('pushTokens');
export const queryUserRequestResults = defineUserQuery('requestResults');
export const queryUserSavedRoutes = defineUserQuery('savedRoutes');
export const queryUserSignatures = defineUserQuery('signatures');
