import { getAccountId } from './accounts';
import { areHashesEqual, completeSignIn, findUnexpiredCode, hashSecret } from './signInCodes';
import { getShardId, WRONG_CODE_QUOTA } from './signInLimits';
import { AppError, assertThat, type ErrorCode } from '../../../core/errors';
import { SIGN_IN } from '../../../core/signIn';
import type { CallHandler, StoreContext } from '../server/context';
import { hasQuotaLeft, refundQuota, tryConsumeQuota } from '../server/rateLimit';
import { runUnitOfWork } from '../store/runUnitOfWork';

interface AttemptCounts {
  /** Attempts at the current code. */
  attemptCount: number;
  /** Attempts since the address last signed in. */
  failureCount: number;
}

/** Each attempt is committed as a failure before the comparison, so parallel guesses cannot outrun the count. */
export const verifyCode: CallHandler<'verifyCode'> = async (callContext) => {
  const { email, code } = callContext.input;
  const attempt = await runUnitOfWork(callContext, (context) => recordAttempt(context, email));

  return runUnitOfWork(callContext, async (context) => {
    const storedCode = await findUnexpiredCode(context, email);
    assertThat(storedCode, 'code_expired');
    const isCorrect = areHashesEqual(storedCode.codeHash, hashSecret(context, email, code));
    assertThat(isCorrect, findExceededLimit(attempt) ?? 'code_wrong');

    if (attempt.isKnownAddress)
      await refundQuota(context, WRONG_CODE_QUOTA, getShardId(storedCode.id));
    return completeSignIn(context, email, storedCode);
  });
};

function findExceededLimit({ attemptCount, failureCount }: AttemptCounts): ErrorCode | null {
  if (failureCount >= SIGN_IN.failuresBeforeLink) return 'code_link_required';
  return attemptCount >= SIGN_IN.attemptsPerCode ? 'code_attempts_exceeded' : null;
}

async function recordAttempt(context: StoreContext, email: string) {
  const { store } = context;
  const id = getAccountId(email);
  const [storedCode, failures, account] = await Promise.all([
    findUnexpiredCode(context, email),
    store.get('signInFailures', id),
    store.get('accounts', id),
  ]);
  assertThat(storedCode, 'code_expired');
  const previous = {
    attemptCount: storedCode.attemptCount,
    failureCount: failures?.failureCount ?? 0,
  };
  const errorCode = findExceededLimit(previous);
  if (errorCode) throw new AppError(errorCode);

  // An unknown address gets the same answer but consumes nothing, so a flood of them blocks no user.
  const isKnownAddress = account !== null;
  const checkQuota = isKnownAddress ? tryConsumeQuota : hasQuotaLeft;
  assertThat(await checkQuota(context, WRONG_CODE_QUOTA, getShardId(id)), 'code_link_required');

  const attemptCount = previous.attemptCount + 1;
  const failureCount = previous.failureCount + 1;
  store.save('signInCodes', { ...storedCode, attemptCount });
  store.save('signInFailures', { id, failureCount });
  return { attemptCount, failureCount, isKnownAddress };
}
