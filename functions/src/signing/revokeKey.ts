import { assertThat } from '../../../core/errors';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import type { CallHandler } from '../server/context';

/** The record stays, so that signatures made before the revocation remain verifiable. */
export const revokeKey: CallHandler<'revokeKey'> = async ({ store, caller, clock, input }) => {
  const key = await store.get('signingKeys', getSigningKeyId(caller.id, input.publicKey));
  assertThat(key, 'key_unknown');
  if (key.revokedAt === null) store.save('signingKeys', { ...key, revokedAt: clock.now() });
};
