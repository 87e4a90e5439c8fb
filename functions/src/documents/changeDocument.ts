import { markNoticesRead } from './markNoticesRead';
import { storeTransition } from './storeTransition';
import { assertAllowed } from '../../../core/engine/permissions';
import type { Command, Transition } from '../../../core/engine/transition';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { toPerson } from '../../../core/schemas/user';
import type { CallerContext } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

/** Loads a document that the caller may open. To anyone who may not even see it, it does not exist. */
export async function loadDocument(
  context: CallerContext,
  documentId: string,
): Promise<DocumentState> {
  const state = await context.store.get('documentStates', documentId);
  assertThat(state, 'not_found');
  await requireMembership(context, state.workspaceId);
  assertThat(state.status !== 'draft' || state.initiator.userId === context.caller.id, 'not_found');
  assertAllowed(state, context.caller.id, 'open');
  return state;
}

/** Runs an engine function as the caller, at the current time, and stages its result. */
export function stageTransition(
  context: CallerContext,
  previous: DocumentState | null,
  decide: (command: Command) => Transition,
): void {
  const command = { actor: toPerson(context.caller), at: context.clock.now() };
  storeTransition(context, previous, decide(command), command);
}

/** Load, decide, store: the whole of a use case that needs nothing but the document. */
export async function changeDocument(
  context: CallerContext & { input: { documentId: string } },
  decide: (state: DocumentState, command: Command) => Transition,
): Promise<void> {
  const { documentId } = context.input;
  const [state] = await Promise.all([
    loadDocument(context, documentId),
    markNoticesRead(context, documentId),
  ]);
  stageTransition(context, state, (command) => decide(state, command));
}
