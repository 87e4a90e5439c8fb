import type { DecodedIdToken } from 'firebase-admin/auth';

import type { CallerContext, Session, StoreContext } from './context';
import { assertThat } from '../../../core/errors';

/** Accepts only our own custom tokens: anyone can register any address with another provider. */
export function readSession(token: DecodedIdToken | undefined): Session {
  assertThat(token?.firebase.sign_in_provider === 'custom', 'unauthenticated');
  return {
    userId: token.uid,
    sessionEpoch: Number(token.sessionEpoch ?? 0),
    signedInAt: Number(token.signedInAt ?? 0),
  };
}

export async function authenticateSession(
  context: StoreContext,
  session: Session,
): Promise<CallerContext> {
  const caller = await context.store.get('users', session.userId);
  assertThat(caller?.sessionEpoch === session.sessionEpoch, 'unauthenticated');
  assertThat(
    !caller.revokedSignIns?.includes(session.signedInAt),
    'unauthenticated',
    `The session with signedInAt ${session.signedInAt} was revoked`,
  );
  return { ...context, caller, session };
}
