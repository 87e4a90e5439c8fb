import { expect, onTestFinished, vi } from 'vitest';

import { startIsolatedServer } from './isolatedServer';
import { setRemainingQuota } from './quotas';
import { createWrongCode, readSignInCode, readSignInToken } from './signInMail';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { HOUR_MS } from '../../core/durations';
import { postCallable } from '../../dev/client/postCallable';
import { hashSource } from '../../functions/src/server/hashSource';
import type { Mail } from '../../functions/src/server/parts';
import type { Quota } from '../../functions/src/server/rateLimit';

export const EMAIL = 'dana.ek@example.com';
/** Documentation addresses (RFC 5737), which only label a request's source. */
export const OFFICE_SOURCE = '203.0.113.1';
export const STRANGER_SOURCE = '198.51.100.1';

/** An isolated server for the duration of the current test, with the steps of a sign-in. */
export async function startSignInServer() {
  const sendMail = vi.fn<(mail: Mail) => Promise<void>>();
  const server = await startIsolatedServer({ mailer: { send: sendMail } });
  onTestFinished(() => server.close());

  let source = OFFICE_SOURCE;

  /** Applies to the calls that follow. */
  function setSource(nextSource: string): void {
    source = nextSource;
  }

  function call<Name extends CallName>(name: Name, input: CallInput<Name>, idToken?: string) {
    const url = `${server.functionsUrl}/api/${name}`;
    return postCallable<CallOutput<Name>>(url, input, idToken, { 'X-Forwarded-For': source });
  }

  async function requestMail(email = EMAIL, language?: 'ru'): Promise<Mail> {
    sendMail.mockClear();
    await call('requestCode', { email, language });
    return sendMail.mock.calls[0][0];
  }

  function verifyCode(mail: Mail, code = readSignInCode(mail)) {
    return call('verifyCode', { email: mail.to, code });
  }

  function verifyLink(mail: Mail, email = mail.to) {
    return call('verifySignInLink', { email, linkToken: readSignInToken(mail) });
  }

  async function submitWrongCodes(mail: Mail, attemptCount: number): Promise<void> {
    for (let index = 0; index < attemptCount; index++)
      await expect(verifyCode(mail, createWrongCode(mail))).rejects.toThrow();
  }

  async function createAccount(email = EMAIL): Promise<void> {
    await verifyCode(await requestMail(email));
    server.clock.advance(HOUR_MS);
  }

  return {
    ...server,
    sendMail,
    setSource,
    call,
    requestMail,
    verifyCode,
    verifyLink,
    submitWrongCodes,
    createAccount,
  };
}

/** A server whose calls come from `source`, which has `remainingCount` uses of `quota` left. */
export async function startNearLimit(source: string, quota: Quota, remainingCount: number) {
  const server = await startSignInServer();
  server.setSource(source);
  const sourceId = hashSource(server.parts.settings.signInCodeSecret, source);
  await setRemainingQuota(server, quota, sourceId, remainingCount);
  return server;
}
