import { DAY_MS, HOUR_MS } from '../../../core/durations';
import { SIGN_IN } from '../../../core/signIn';
import type { RateLimit } from '../server/rateLimit';

// Each limit that all sources share is above what one source can use, so one stranger blocks nobody.
// None depends on whether an address has an account.

/** Per address and source. */
export const RESEND_LIMIT: RateLimit = {
  name: 'codeResend',
  maxCount: 1,
  windowMs: SIGN_IN.resendDelayMs,
  errorCode: 'code_resend_too_soon',
};

/** Per address and source. */
export const HOURLY_CODE_LIMIT: RateLimit = {
  name: 'codesPerHour',
  maxCount: SIGN_IN.codesPerHour,
  windowMs: HOUR_MS,
  errorCode: 'code_hourly_limit',
};

/** Per address, from all sources together. */
export const MAILBOX_CODE_LIMIT: RateLimit = {
  name: 'mailboxCodes',
  maxCount: 50,
  windowMs: HOUR_MS,
  errorCode: 'code_hourly_limit',
};

/** Per source: distinct addresses. An office shares one source. */
export const SOURCE_ADDRESS_LIMIT: RateLimit = {
  name: 'sourceAddresses',
  maxCount: 200,
  windowMs: HOUR_MS,
  errorCode: 'code_source_limit',
};

/** Per source. A sign-in takes its code's use back, so this counts mail that nobody asked for. */
export const SOURCE_UNUSED_CODE_LIMIT: RateLimit = {
  name: 'sourceUnusedCodes',
  maxCount: 500,
  windowMs: DAY_MS,
  errorCode: 'code_source_limit',
};

/** Per source: every code, because whoever owns a domain can sign in at any number of addresses. */
export const SOURCE_CODE_LIMIT: RateLimit = {
  name: 'sourceCodes',
  maxCount: 2000,
  windowMs: DAY_MS,
  errorCode: 'code_source_limit',
};

/** Per source. */
export const SOURCE_WRONG_CODE_LIMIT: RateLimit = {
  name: 'sourceWrongCodes',
  maxCount: 200,
  windowMs: HOUR_MS,
  errorCode: 'code_link_required',
};

/**
 * For all sources and addresses together, which bounds guessing from many sources. It is one count:
 * a few sources could exhaust a shard of it, and so turn off the codes of that shard's addresses.
 */
export const SERVICE_WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongCodes',
  maxCount: 1024,
  windowMs: HOUR_MS,
  errorCode: 'code_link_required',
};

export const SERVICE_SUBJECT_ID = 'service';
