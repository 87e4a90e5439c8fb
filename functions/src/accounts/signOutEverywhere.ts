import { queryUserPushTokens } from '../../../core/queries/accounts';
import type { CallHandler } from '../server/context';
import { deleteRecords } from '../store/deleteRecords';

/**
 * The new epoch makes the rules and the calls refuse every existing ID token at once. It is
 * committed last, so that the caller can retry if one of the idempotent steps before it fails.
 */
export const signOutEverywhere: CallHandler<'signOutEverywhere'> = async (context) => {
  const { auth, caller, store } = context;
  await deleteRecords(context, queryUserPushTokens({ userId: caller.id }));
  await auth.revokeRefreshTokens(caller.id);
  store.save('users', { ...caller, sessionEpoch: caller.sessionEpoch + 1 });
};
