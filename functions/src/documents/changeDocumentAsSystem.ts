import { storeTransition } from './storeTransition';
import { type Command, SYSTEM_ACTOR, type Transition } from '../../../core/engine/transition';
import type { DocumentState } from '../../../core/schemas/document';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Gets `context` for the reads and writes that belong to the same commit. */
type SystemDecision = (
  state: DocumentState,
  command: Command,
  context: StoreContext,
) => Transition | Promise<Transition>;

/** Commits one transition that no user asked for. A document that no longer exists is skipped. */
export function changeDocumentAsSystem(
  parts: ServerParts,
  documentId: string,
  decide: SystemDecision,
): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const state = await context.store.get('documentStates', documentId);
    if (!state) return;
    const command = { actor: SYSTEM_ACTOR, at: parts.clock.now() };
    storeTransition(context, state, await decide(state, command, context), command);
  });
}
