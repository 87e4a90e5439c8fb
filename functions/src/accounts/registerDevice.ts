import { getPushTokenId } from './pushTokens';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import type { CallHandler } from '../server/context';

/** Links the device's key and push token to its session, so that revoking the key ends all three. */
export const registerDevice: CallHandler<'registerDevice'> = async (context) => {
  const { store, input } = context;
  const { userId, signedInAt } = context.session;
  store.requireUnchanged('users', userId);

  if (input.publicKey) {
    const key = await store.get('signingKeys', getSigningKeyId(userId, input.publicKey));
    // An older session cannot take a key away from the session that holds it.
    if (key && signedInAt > (key.signedInAt ?? 0))
      store.save('signingKeys', { ...key, signedInAt });
  }
  if (input.pushToken) {
    const id = getPushTokenId(userId, input.pushToken.token);
    store.save('pushTokens', { ...input.pushToken, id, userId, signedInAt });
  }
};
