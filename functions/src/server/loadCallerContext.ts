import { authenticateSession } from './authentication';
import type { CallerContext, Session, StoreContext } from './context';

export interface SessionCall {
  session: Session;
  input: Record<string, unknown>;
}

/** Authenticates a call. The same round trip prefetches the document that its handler will load. */
export async function loadCallerContext(
  context: StoreContext,
  { session, input: { documentId } }: SessionCall,
): Promise<CallerContext> {
  const [callerContext] = await Promise.all([
    authenticateSession(context, session),
    typeof documentId === 'string' && context.store.get('documentStates', documentId),
  ]);
  return callerContext;
}
