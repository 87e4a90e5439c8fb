import { storeTransition } from './storeTransition';
import { type Command, SYSTEM_ACTOR, type Transition } from '../../../core/engine/transition';
import type { DocumentState } from '../../../core/schemas/document';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Commits one transition that no user asked for. A document that no longer exists is skipped. */
export function changeDocumentAsSystem(
  parts: ServerParts,
  documentId: string,
  decide: (state: DocumentState, command: Command) => Transition,
  outboxBatchKey?: string,
): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const state = await context.store.get('documentStates', documentId);
    const command = { actor: SYSTEM_ACTOR, at: parts.clock.now() };
    if (state)
      storeTransition({ ...context, outboxBatchKey }, state, decide(state, command), command);
  });
}
