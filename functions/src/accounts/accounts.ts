import { hashText } from '../../../core/hashing';
import type { Language } from '../../../core/schemas/fields';
import type { User } from '../../../core/schemas/user';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';

/** The id of the records that belong to a normalized address. */
export function getAccountId(email: string): string {
  return hashText(email);
}

/** Null for an address that has never signed in, even if an invitation has reserved its user id. */
export async function findUser({ store }: StoreContext, email: string): Promise<User | null> {
  const account = await store.get('accounts', getAccountId(email));
  return account && store.get('users', account.userId);
}

/** The user id of a normalized address. An invitation reserves it before the first sign-in. */
export async function reserveUserId({ store }: StoreContext, email: string): Promise<string> {
  const id = getAccountId(email);
  const account = await store.get('accounts', id);
  if (account) return account.userId;

  const userId = store.createId('users');
  store.save('accounts', { id, userId });
  return userId;
}

/** Call this only for an address whose owner has proved control of it. */
export async function getOrCreateUser(
  context: StoreContext,
  email: string,
  language: Language,
): Promise<User> {
  const id = await reserveUserId(context, email);
  const existing = await context.store.get('users', id);
  if (existing) return existing;

  const user: User = {
    id,
    authId: id,
    email,
    fullName: '',
    position: null,
    phone: null,
    publicKey: '',
    language,
    emailNoticesEnabled: true,
    sessionEpoch: 0,
    createdAt: context.clock.now(),
  };
  context.store.save('users', user);
  return user;
}

/** The token holds its own time, because each exchange within its hour would renew `auth_time`. */
export function createSignInToken({ auth, clock }: ServerParts, user: User): Promise<string> {
  const claims = { sessionEpoch: user.sessionEpoch, signedInAt: clock.now() };
  return auth.createCustomToken(user.id, claims);
}
