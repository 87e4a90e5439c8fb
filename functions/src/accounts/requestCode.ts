import { randomBytes, randomInt } from 'node:crypto';

import { findUser, getAccountId } from './accounts';
import { hashSecret } from './signInCodes';
import { ADDRESS_MAIL_LIMITS, getShardId, UNKNOWN_ADDRESS_MAIL_QUOTA } from './signInLimits';
import { renderSignInMail } from './signInMail';
import { AppError } from '../../../core/errors';
import { getSignInLink, SIGN_IN } from '../../../core/signIn';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/recipientRefusal';
import type { CallHandler } from '../server/context';
import type { Mail, ServerParts } from '../server/parts';
import { consumeRateLimit, refundQuota, tryConsumeQuota } from '../server/rateLimit';
import { runUnitOfWork } from '../store/runUnitOfWork';

/**
 * Past the quota for unknown addresses, the call still succeeds, because a refusal would reveal
 * which addresses have accounts. It then mails nothing and stores a code that no digits match.
 */
export const requestCode: CallHandler<'requestCode'> = async (context) => {
  const { store, clock, settings, input } = context;
  const { email } = input;
  const id = getAccountId(email);
  for (const limit of ADDRESS_MAIL_LIMITS) await consumeRateLimit(context, limit, id);

  const user = await findUser(context, email);
  const canSendMail =
    user !== null || (await tryConsumeQuota(context, UNKNOWN_ADDRESS_MAIL_QUOTA, getShardId(id)));

  const language = user?.language ?? input.language ?? 'en';
  const code = canSendMail ? generateCode() : generateToken();
  const linkToken = generateToken();
  const storedCode = {
    id,
    codeHash: hashSecret(context, email, code),
    linkTokenHash: hashSecret(context, email, linkToken),
    attemptCount: 0,
    language,
    expiresAt: clock.now() + SIGN_IN.codeLifetimeMs,
  };
  store.save('signInCodes', storedCode, { deleteAt: storedCode.expiresAt });

  if (!canSendMail) {
    logFailure(`Sign-in mail dropped: quota ${UNKNOWN_ADDRESS_MAIL_QUOTA.name} is exhausted`);
    return;
  }
  // The outbox is not used: it would store the code in plain text, and hide a failure from the user.
  const linkUrl = getSignInLink(settings.appUrl, email, linkToken);
  store.runAfterCommit(() =>
    sendSignInMail(context, renderSignInMail({ email, language, code, linkUrl })),
  );
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
}

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An outage does not count against the address's limits. A refused address does, or it could be tried without end. */
async function sendSignInMail(parts: ServerParts, mail: Mail): Promise<void> {
  try {
    await parts.mailer.send(mail);
  } catch (error) {
    logFailure('Sign-in mail failed', { error });
    if (!(error instanceof RecipientRefusedError)) await refundAddressLimits(parts, mail.to);
    throw new AppError('mail_unavailable');
  }
}

function refundAddressLimits(parts: ServerParts, email: string): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    for (const limit of ADDRESS_MAIL_LIMITS) await refundQuota(context, limit, getAccountId(email));
  });
}
