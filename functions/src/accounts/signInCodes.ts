import { createHmac, timingSafeEqual } from 'node:crypto';

import { createSignInToken, getAccountId, getOrCreateUser } from './accounts';
import type { SignInCode } from '../../../core/schemas/account';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { releaseUses } from '../server/reserveUses';

/** Keyed, because a plain hash of six digits can be reversed by trying each value. */
export function hashSecret({ settings }: ServerParts, email: string, secret: string): string {
  return createHmac('sha256', settings.signInCodeSecret).update(`${email} ${secret}`).digest('hex');
}

export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}

/** Checks the expiry itself, because TTL deletion lags. */
export async function findUnexpiredCode(
  { store, clock }: StoreContext,
  email: string,
): Promise<SignInCode | null> {
  const storedCode = await store.get('signInCodes', getAccountId(email));
  return storedCode && storedCode.expiresAt > clock.now() ? storedCode : null;
}

/** Consumes a verified code together with its link, and creates the user at the first sign-in. */
export async function completeSignIn(
  context: StoreContext,
  email: string,
  storedCode: SignInCode,
): Promise<{ token: string }> {
  context.store.delete('signInCodes', storedCode.id);
  context.store.delete('signInFailures', storedCode.id);
  const user = await getOrCreateUser(context, email, storedCode.language);
  await releaseUses(context, storedCode.reservations ?? []);
  return { token: await createSignInToken(context, user) };
}
