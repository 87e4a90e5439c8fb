import { HOUR_MS } from '../../../core/durations';
import { SIGN_IN } from '../../../core/signIn';
import type { Quota, RateLimit } from '../server/rateLimit';

/** The limits on sign-in mail to one address. */
export const ADDRESS_MAIL_LIMITS: RateLimit[] = [
  {
    name: 'codesPerHour',
    maxCount: SIGN_IN.codesPerHour,
    windowMs: HOUR_MS,
    errorCode: 'code_hourly_limit',
  },
  {
    name: 'codeResend',
    maxCount: 1,
    windowMs: SIGN_IN.resendDelayMs,
    errorCode: 'code_resend_too_soon',
  },
];

/** Per shard: mail to addresses that have never signed in. 2,000 an hour in all. */
export const UNKNOWN_ADDRESS_MAIL_QUOTA: Quota = {
  name: 'unknownAddressMail',
  maxCount: 125,
  windowMs: HOUR_MS,
};

/** Per shard: wrong codes for known addresses. Past it, only links sign in. 1,024 an hour in all. */
export const WRONG_CODE_QUOTA: Quota = { name: 'wrongCodes', maxCount: 64, windowMs: HOUR_MS };

/** Service-wide quotas are split over 16 records, so that concurrent sign-ins seldom conflict. */
export function getShardId(accountId: string): string {
  return accountId.charAt(0);
}
