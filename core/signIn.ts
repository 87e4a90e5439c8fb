import { MINUTE_MS, SECOND_MS } from './durations';
import { normalizeDigits } from './text';

export const SIGN_IN = {
  codeLength: 6,
  codeLifetimeMs: 10 * MINUTE_MS,
  resendDelayMs: 30 * SECOND_MS,
  codesPerHour: 5,
  attemptsPerCode: 5,
  /** After this many wrong codes since the last success, only the link signs the address in. */
  failuresBeforeLink: 10,
} as const;

export const SIGN_IN_LINK_PATH = 'sign-in/link';

/** A browser does not send the fragment, so the token stays out of the web server's access log. */
export function getSignInLink(appUrl: string, email: string, token: string): string {
  return `${appUrl}/${SIGN_IN_LINK_PATH}#${new URLSearchParams({ email, token })}`;
}

export function findSignInEmail(link: string): string | null {
  return new URLSearchParams(link.split('#')[1]).get('email');
}

/** Also reads a link that a mail filter has percent-encoded into a redirect URL. */
export function findSignInToken(link: string): string | null {
  return /token(?:=|%3D)([\w-]+)/i.exec(link)?.[1] ?? null;
}

/** The code after an edit of its field. A whole pasted code replaces the digits of `previousCode`. */
export function parseCodeInput(text: string, previousCode = ''): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const isWholeCodeAppended = digits.length - previousCode.length >= SIGN_IN.codeLength;
  const startIndex = isWholeCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN.codeLength);
}
