import { markNoticesRead } from './markNoticesRead';
import { storeTransition } from './storeTransition';
import { assertAllowed } from '../../../core/engine/permissions';
import { getReaderIds, isVisibleToMembers } from '../../../core/engine/selectors';
import type { Command, Transition } from '../../../core/engine/transition';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { pickPerson, toPerson } from '../../../core/schemas/user';
import type { Membership } from '../../../core/schemas/workspace';
import type { CallerContext } from '../server/context';
import { runUnitOfWork } from '../store/runUnitOfWork';
import { assertGuestPolicy, type GuestPolicy, requireMembership } from '../workspaces/memberships';

/** Must agree with the rule for `documents` in firestore.rules. */
function canSeeRow(state: DocumentState, { userId, isGuest }: Membership): boolean {
  if (isGuest) return state.guestIds.includes(userId);
  return isVisibleToMembers(state) || getReaderIds(state).includes(userId);
}

/** Loads a document whose row the caller may see. To anyone else, it does not exist. */
export async function loadVisibleDocument(
  context: CallerContext,
  documentId: string,
  policy: GuestPolicy = {},
): Promise<DocumentState> {
  const state = await context.store.get('documentStates', documentId);
  assertThat(state, 'not_found');
  const membership = await requireMembership(context, state.workspaceId, { allowGuest: true });
  assertThat(canSeeRow(state, membership), 'not_found');
  assertGuestPolicy(membership, policy);
  return state;
}

/** Loads a document that the caller may open. */
export async function loadDocument(
  context: CallerContext,
  documentId: string,
  policy: GuestPolicy = {},
): Promise<DocumentState> {
  const state = await loadVisibleDocument(context, documentId, policy);
  assertAllowed(state, context.caller.id, 'open');
  return state;
}

/** Runs an engine function as the caller, at the current time, and stages its result. */
export function stageTransition(
  context: CallerContext,
  previous: DocumentState | null,
  decide: (command: Command) => Transition,
): void {
  const { caller, clock } = context;
  const isGuest = previous?.guestIds.includes(caller.id);
  const command = { actor: pickPerson({ ...toPerson(caller), isGuest }), at: clock.now() };
  storeTransition(context, previous, decide(command), command);
}

/** Load, decide, store: the whole of a use case that needs nothing but the document. */
export async function changeDocument(
  context: CallerContext & { input: { documentId: string } },
  decide: (state: DocumentState, command: Command) => Transition,
  policy: GuestPolicy = {},
): Promise<void> {
  const { documentId } = context.input;
  const [state] = await Promise.all([
    loadDocument(context, documentId, policy),
    markNoticesRead(context, documentId),
  ]);
  stageTransition(context, state, (command) => decide(state, command));
}

/** `changeDocument` in a unit of work of its own, so that a write conflict does not repeat a file route. */
export function commitDocumentChange(
  context: CallerContext,
  documentId: string,
  decide: (state: DocumentState) => Transition,
  policy: GuestPolicy,
): Promise<void> {
  return runUnitOfWork({ ...context, input: { documentId } }, (writeContext) =>
    changeDocument(writeContext, decide, policy),
  );
}
