import { MINUTE_MS } from '../../../core/durations';
import { assertThat } from '../../../core/errors';
import type { CallerContext } from '../server/context';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

/** Guards what a stolen session alone must not be able to do. */
export function requireRecentSignIn({ clock, session }: CallerContext): void {
  assertThat(clock.now() - session.signedInAt <= RECENT_SIGN_IN_MS, 'recent_sign_in_required');
}
