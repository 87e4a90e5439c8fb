import { DAY_MS } from '../../../core/durations';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import {
  getKeyFingerprint,
  getSigningKeyId,
  isValidPublicKey,
} from '../../../core/signing/ed25519';
import { requireRecentSignIn } from '../accounts/recentSignIn';
import { enqueueMessages } from '../outbox/enqueueMessages';
import type { CallHandler } from '../server/context';
import { consumeRateLimit, type RateLimit } from '../server/rateLimit';

/** Each key is kept for good and announced by mail. */
const KEY_LIMIT: RateLimit = {
  name: 'keys',
  maxCount: LIMITS.keysPerDay,
  windowMs: DAY_MS,
  errorCode: 'key_limit',
};

/** Per source, because accounts cost nothing. The call is refused, since that mail must not wait. */
export const SOURCE_KEY_LIMIT: RateLimit = {
  name: 'sourceKeys',
  maxCount: 1000,
  windowMs: DAY_MS,
  errorCode: 'key_source_limit',
};

export const registerKey: CallHandler<'registerKey'> = async (context) => {
  const { store, caller, session, clock } = context;
  const { publicKey, deviceName, replacedPublicKey } = context.input;
  assertThat(isValidPublicKey(publicKey), 'key_invalid');
  const id = getSigningKeyId(caller.id, publicKey);
  const existing = await store.get('signingKeys', id);
  if (existing) {
    assertThat(existing.revokedAt === null, 'key_revoked');
    return;
  }

  // A stolen session alone must not be enough to sign in the owner's name.
  const isFirstKey = caller.publicKey === '';
  if (!isFirstKey) requireRecentSignIn(context);
  await consumeRateLimit(context, KEY_LIMIT, caller.id);
  await consumeRateLimit(context, SOURCE_KEY_LIMIT, context.getSourceId());

  const now = clock.now();
  const replacedKey = replacedPublicKey
    ? await store.get('signingKeys', getSigningKeyId(caller.id, replacedPublicKey))
    : null;
  if (replacedKey?.revokedAt === null)
    store.save('signingKeys', { ...replacedKey, revokedAt: now });

  const key = { userId: caller.id, deviceName, createdAt: now };
  store.save('signingKeys', {
    ...key,
    id,
    publicKey,
    consentedAt: now,
    revokedAt: null,
    signedInAt: session.signedInAt,
  });
  store.save('users', { ...caller, publicKey });
  enqueueMessages(context, [
    { kind: 'new_key', ...key, fingerprint: getKeyFingerprint(publicKey) },
  ]);
};
