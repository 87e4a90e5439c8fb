import { assertThat } from '../../../core/errors';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { deleteSessionPushTokens } from '../accounts/pushTokens';
import { signOutEverywhere } from '../accounts/signOutEverywhere';
import type { CallerContext, CallHandler } from '../server/context';

/** The record stays, so that signatures made before the revocation remain verifiable. */
export const revokeKey: CallHandler<'revokeKey'> = async (context) => {
  const { store, caller, session, clock, input } = context;
  const key = await store.get('signingKeys', getSigningKeyId(caller.id, input.publicKey));
  assertThat(key, 'key_unknown', `The caller has not registered publicKey ${input.publicKey}`);
  if (key.revokedAt !== null) return;
  store.save('signingKeys', { ...key, revokedAt: clock.now() });

  if (key.signedInAt === undefined) await signOutEverywhere({ ...context, input: {} });
  else if (key.signedInAt !== session.signedInAt) await revokeSession(context, key.signedInAt);
};

async function revokeSession(context: CallerContext, signedInAt: number): Promise<void> {
  const { store, caller } = context;
  store.save('users', {
    ...caller,
    revokedSignIns: [...(caller.revokedSignIns ?? []), signedInAt],
  });
  await deleteSessionPushTokens(context, signedInAt);
}
