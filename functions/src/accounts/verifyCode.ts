import { getAccountId } from './accounts';
import { resolveEmail } from './resolveEmail';
import { areHashesEqual, completeSignIn, findUnexpiredCode, hashSecret } from './signInCodes';
import {
  SERVICE_SUBJECT_ID,
  SERVICE_WRONG_CODE_LIMIT,
  SOURCE_WRONG_CODE_LIMIT,
} from './signInLimits';
import { AppError, assertThat, type ErrorCode } from '../../../core/errors';
import { SIGN_IN } from '../../../core/signIn';
import type { CallHandler, StoreContext } from '../server/context';
import { releaseUses, reserveUses } from '../server/reserveUses';
import { runUnitOfWork } from '../store/runUnitOfWork';

interface AttemptCounts {
  /** Attempts at the current code. */
  attemptCount: number;
  /** Attempts since the address last signed in. */
  failureCount: number;
}

/** Each attempt is committed as a failure before the comparison, so parallel guesses cannot outrun the count. */
export const verifyCode: CallHandler<'verifyCode'> = async (callContext) => {
  const { input } = callContext;
  const sourceId = callContext.getSourceId();
  const email = await resolveEmail(callContext, input.email);
  // No limit counts a call that compares no code, so it must not write to a record that all sources share.
  await loadUsableCode(callContext, email);
  const reservations = await reserveUses(callContext, [
    [SOURCE_WRONG_CODE_LIMIT, sourceId],
    [SERVICE_WRONG_CODE_LIMIT, SERVICE_SUBJECT_ID],
  ]);
  const attempt = await runUnitOfWork(callContext, (context) =>
    recordAttempt(context, email),
  ).catch(async (error: unknown) => {
    // No code has been compared.
    await releaseUses(callContext, reservations);
    throw error;
  });

  return runUnitOfWork(callContext, async (context) => {
    const storedCode = await findUnexpiredCode(context, email);
    assertThat(storedCode, 'code_expired');
    const isCorrect = areHashesEqual(storedCode.codeHash, hashSecret(context, email, input.code));
    assertThat(isCorrect, findExceededLimit(attempt) ?? 'code_wrong');

    await releaseUses(context, reservations);
    return completeSignIn(context, email, storedCode);
  });
};

function findExceededLimit({ attemptCount, failureCount }: AttemptCounts): ErrorCode | null {
  if (failureCount >= SIGN_IN.failuresBeforeLink) return 'code_link_required';
  return attemptCount >= SIGN_IN.attemptsPerCode ? 'code_attempts_exceeded' : null;
}

/** Refuses the call unless the address has an unexpired code with an attempt left. */
async function loadUsableCode(context: StoreContext, email: string) {
  const [storedCode, failures] = await Promise.all([
    findUnexpiredCode(context, email),
    context.store.get('signInFailures', getAccountId(email)),
  ]);
  assertThat(storedCode, 'code_expired');
  const previous = {
    attemptCount: storedCode.attemptCount,
    failureCount: failures?.failureCount ?? 0,
  };
  const errorCode = findExceededLimit(previous);
  if (errorCode) throw new AppError(errorCode);
  return { storedCode, previous };
}

async function recordAttempt(context: StoreContext, email: string): Promise<AttemptCounts> {
  const { store } = context;
  const { storedCode, previous } = await loadUsableCode(context, email);
  const attemptCount = previous.attemptCount + 1;
  const failureCount = previous.failureCount + 1;
  store.save('signInCodes', { ...storedCode, attemptCount });
  store.save('signInFailures', { id: storedCode.id, failureCount });
  return { attemptCount, failureCount };
}
