import { randomBytes, randomInt } from 'node:crypto';

import { findUser, getAccountId } from './accounts';
import { resolveEmail } from './resolveEmail';
import { hashSecret } from './signInCodes';
import {
  HOURLY_CODE_LIMIT,
  MAILBOX_CODE_LIMIT,
  RESEND_LIMIT,
  SOURCE_ADDRESS_LIMIT,
  SOURCE_CODE_LIMIT,
  SOURCE_UNUSED_CODE_LIMIT,
} from './signInLimits';
import { renderSignInMail } from './signInMail';
import { AppError, hasErrorCode } from '../../../core/errors';
import type { Language } from '../../../core/schemas/fields';
import type { Reservation } from '../../../core/schemas/request';
import { getSignInLink, SIGN_IN } from '../../../core/signIn';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/recipientRefusal';
import type { CallHandler, StoreContext } from '../server/context';
import type { Mail, ServerParts } from '../server/parts';
import { consumeRateLimit, countUses, type LimitUse, refundQuota } from '../server/rateLimit';
import { releaseUses, reserveUses } from '../server/reserveUses';
import { runUnitOfWork } from '../store/runUnitOfWork';

export const requestCode: CallHandler<'requestCode'> = async (callContext) => {
  const { input } = callContext;
  const sourceId = callContext.getSourceId();
  const email = await resolveEmail(callContext, input.email);
  const pairId = `${sourceId}_${getAccountId(email)}`;
  const addressUses: LimitUse[] = [
    [HOURLY_CODE_LIMIT, pairId],
    [RESEND_LIMIT, pairId],
    [MAILBOX_CODE_LIMIT, getAccountId(email)],
  ];
  const [user, recentCodeCount] = await Promise.all([
    findUser(callContext, email),
    countUses(callContext, HOURLY_CODE_LIMIT, pairId),
  ]);
  const sourceUses: LimitUse[] = [
    [SOURCE_UNUSED_CODE_LIMIT, sourceId],
    [SOURCE_CODE_LIMIT, sourceId],
  ];
  if (recentCodeCount === 0) sourceUses.push([SOURCE_ADDRESS_LIMIT, sourceId]);
  const reservations = await reserveUses(callContext, sourceUses);
  const unusedCodeReservations = reservations.slice(0, 1);

  try {
    const mail = await runUnitOfWork(callContext, async (context) => {
      for (const use of addressUses) await consumeRateLimit(context, ...use);
      return stageCode(
        context,
        email,
        user?.language ?? input.language ?? 'en',
        unusedCodeReservations,
      );
    });
    await sendSignInMail(callContext, mail, addressUses);
  } catch (error) {
    // A refused address counts against the source, or it could try invented ones without end.
    if (!hasErrorCode(error, 'email_refused')) await releaseUses(callContext, reservations);
    throw error;
  }
};

/** Replaces the address's code and link, and returns the mail that holds the new ones. */
function stageCode(
  context: StoreContext,
  email: string,
  language: Language,
  reservations: Reservation[],
): Mail {
  const { store, clock, settings } = context;
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  const linkToken = randomBytes(32).toString('base64url');
  const storedCode = {
    id: getAccountId(email),
    codeHash: hashSecret(context, email, code),
    linkTokenHash: hashSecret(context, email, linkToken),
    attemptCount: 0,
    language,
    expiresAt: clock.now() + SIGN_IN.codeLifetimeMs,
    reservations,
  };
  store.save('signInCodes', storedCode, { deleteAt: storedCode.expiresAt });
  const linkUrl = getSignInLink(settings.appUrl, email, linkToken);
  return renderSignInMail({ email, language, code, linkUrl });
}

/** The outbox is not used: it would store the code in plain text, and hide a failure from the user. */
async function sendSignInMail(
  parts: ServerParts,
  mail: Mail,
  addressUses: LimitUse[],
): Promise<void> {
  try {
    await parts.mailer.send(mail);
  } catch (error) {
    logFailure('Sign-in mail failed', { error });
    await runUnitOfWork(parts, async (context) => {
      for (const use of addressUses) await refundQuota(context, ...use);
    });
    throw error instanceof RecipientRefusedError
      ? new AppError('email_refused', 'The SMTP server refused the address in `email`')
      : new AppError('mail_unavailable', 'The SMTP server did not accept the sign-in mail');
  }
}
