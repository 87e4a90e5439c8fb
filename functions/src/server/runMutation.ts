import type { CallerContext } from './context';
import { loadCallerContext, type SessionCall } from './loadCallerContext';
import type { ServerParts } from './parts';
import { DAY_MS } from '../../../core/durations';
import { AppError } from '../../../core/errors';
import { hashText } from '../../../core/hashing';
import { runUnitOfWork } from '../store/runUnitOfWork';

interface MutationRequest extends SessionCall {
  requestKey: string;
}

const REQUEST_RESULT_TTL_MS = 30 * DAY_MS;

/** Runs `mutate` at most once for the caller's `requestKey`. A repeat gives the first result. */
export async function runMutation<Result>(
  parts: ServerParts,
  request: MutationRequest,
  mutate: (context: CallerContext) => Promise<Result>,
): Promise<Result> {
  const { userId } = request.session;
  const id = `${userId}_${hashText(request.requestKey)}`;

  try {
    return await runUnitOfWork(parts, async (context) => {
      const [callerContext, previous] = await Promise.all([
        loadCallerContext(context, request),
        context.store.get('requestResults', id),
      ]);
      if (previous) return previous.result as Result;

      const result = await mutate(callerContext);
      const deleteAt = parts.clock.now() + REQUEST_RESULT_TTL_MS;
      context.store.save('requestResults', { id, userId, result: result ?? null }, { deleteAt });
      return result;
    });
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'unauthenticated') throw error;
    // A concurrent repeat can commit between this attempt's reads, which makes this one look out of turn.
    const previous = await runUnitOfWork(parts, ({ store }) => store.get('requestResults', id));
    if (!previous) throw error;
    return previous.result as Result;
  }
}
