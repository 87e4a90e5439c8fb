import { randomBytes, randomInt } from 'node:crypto';

import { findUser, getAccountId } from './accounts';
import { resolveEmail } from './resolveEmail';
import { hashSecret } from './signInCodes';
import {
  HOURLY_CODE_LIMIT,
  MAILBOX_CODE_LIMIT,
  RESEND_LIMIT,
  SOURCE_ADDRESS_LIMIT,
  SOURCE_UNUSED_CODE_LIMIT,
} from './signInLimits';
import { renderSignInMail } from './signInMail';
import { AppError } from '../../../core/errors';
import { getSignInLink, SIGN_IN } from '../../../core/signIn';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/recipientRefusal';
import type { CallHandler, CallSource, StoreContext } from '../server/context';
import type { Mail, ServerParts } from '../server/parts';
import { consumeRateLimit, countUses, type RateLimit, refundQuota } from '../server/rateLimit';
import { runUnitOfWork } from '../store/runUnitOfWork';

type LimitUse = [limit: RateLimit, subjectId: string];

interface LimitUses {
  address: LimitUse[];
  source: LimitUse[];
}

export const requestCode: CallHandler<'requestCode'> = async (context) => {
  const { store, clock, settings, input } = context;
  const email = await resolveEmail(context, input.email);
  const id = getAccountId(email);
  const [user, uses] = await Promise.all([findUser(context, email), listLimitUses(context, id)]);
  for (const use of [...uses.address, ...uses.source]) await consumeRateLimit(context, ...use);

  const language = user?.language ?? input.language ?? 'en';
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  const linkToken = randomBytes(32).toString('base64url');
  const storedCode = {
    id,
    codeHash: hashSecret(context, email, code),
    linkTokenHash: hashSecret(context, email, linkToken),
    attemptCount: 0,
    language,
    expiresAt: clock.now() + SIGN_IN.codeLifetimeMs,
  };
  store.save('signInCodes', storedCode, { deleteAt: storedCode.expiresAt });

  // The outbox is not used: it would store the code in plain text, and hide a failure from the user.
  const linkUrl = getSignInLink(settings.appUrl, email, linkToken);
  store.runAfterCommit(() =>
    sendSignInMail(context, renderSignInMail({ email, language, code, linkUrl }), uses),
  );
};

async function listLimitUses(
  context: StoreContext & CallSource,
  accountId: string,
): Promise<LimitUses> {
  const { sourceId } = context;
  const pairId = `${sourceId}_${accountId}`;
  const source: LimitUse[] = [[SOURCE_UNUSED_CODE_LIMIT, sourceId]];
  const isNewAddress = (await countUses(context, HOURLY_CODE_LIMIT, pairId)) === 0;
  if (isNewAddress) source.push([SOURCE_ADDRESS_LIMIT, sourceId]);
  return {
    address: [
      [HOURLY_CODE_LIMIT, pairId],
      [RESEND_LIMIT, pairId],
      [MAILBOX_CODE_LIMIT, accountId],
    ],
    source,
  };
}

/** Unsent mail does not count against its address. A refusal counts against the source, or it could try without end. */
async function sendSignInMail(parts: ServerParts, mail: Mail, uses: LimitUses): Promise<void> {
  try {
    await parts.mailer.send(mail);
  } catch (error) {
    logFailure('Sign-in mail failed', { error });
    const isRefused = error instanceof RecipientRefusedError;
    await runUnitOfWork(parts, async (context) => {
      for (const use of isRefused ? uses.address : [...uses.address, ...uses.source])
        await refundQuota(context, ...use);
    });
    throw isRefused
      ? new AppError('email_refused', 'The SMTP server refused the address in `email`')
      : new AppError('mail_unavailable', 'The SMTP server did not accept the sign-in mail');
  }
}
