import { hashText } from '../../../core/hashing';
import { queryUserPushTokens } from '../../../core/queries/accounts';
import type { CallerContext, CallHandler } from '../server/context';
import { fetchAllRecords } from '../store/fetchAllRecords';

export function getPushTokenId(userId: string, token: string): string {
  return `${userId}_${hashText(token)}`;
}

/** Needs no session, so that it also works after an offline sign-out. Only the device knows `token`. */
export const deletePushToken: CallHandler<'deletePushToken'> = async ({ store, input }) => {
  store.delete('pushTokens', getPushTokenId(input.userId, input.token));
};

/** Also deletes the tokens whose session is unknown, since any of them may be that device's. */
export async function deleteSessionPushTokens(
  context: CallerContext,
  signedInAt: number,
): Promise<void> {
  const tokens = await fetchAllRecords(context, queryUserPushTokens({ userId: context.caller.id }));
  for (const token of tokens) {
    if (token.signedInAt === undefined || token.signedInAt === signedInAt)
      context.store.delete('pushTokens', token.id);
  }
}
