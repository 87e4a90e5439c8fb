import type { DocumentRow, DocumentState } from '../schemas/document';
import type { FileInfo } from '../schemas/file';
import type { Participant, Step } from '../schemas/route';
import { type Actor, type Person, type PersonLabel, pickPerson } from '../schemas/user';

export function getUniqueUserIds(people: { userId: string }[]): string[] {
  return [...new Set(people.map((person) => person.userId))];
}

export function listParticipants({ steps }: { steps: Step[] }): Participant[] {
  return steps.flatMap((step) => step.participants);
}

export function listPendingParticipants(state: DocumentState): Participant[] {
  return listParticipants(state).filter((participant) => participant.state === 'pending');
}

export function findPendingParticipant(
  state: DocumentState,
  userId: string,
): Participant | undefined {
  return listPendingParticipants(state).find((participant) => participant.userId === userId);
}

export function getPendingIds(state: DocumentState): string[] {
  return getUniqueUserIds(listPendingParticipants(state));
}

export function isAwaitingAction(state: DocumentState): boolean {
  return listPendingParticipants(state).length > 0;
}

/** Whether the route needs this participant's action, now or later. Observers never block. */
export function isOutstanding(participant: Participant): boolean {
  return participant.role !== 'observer' && participant.actedAt === null;
}

export function listOutstandingParticipants(state: DocumentState): Participant[] {
  return isAwaitingAction(state) ? listParticipants(state).filter(isOutstanding) : [];
}

export function listSignedParticipants(route: { steps: Step[] }): Participant[] {
  return listParticipants(route).filter((participant) => participant.state === 'signed');
}

/** The time of the last signature, or null unless the document is signed or completed. */
export function getSignedAt(state: Pick<DocumentState, 'status' | 'steps'>): number | null {
  if (state.status !== 'signed' && state.status !== 'completed') return null;
  const times = listSignedParticipants(state).flatMap(({ actedAt }) => actedAt ?? []);
  return times.length > 0 ? Math.max(...times) : null;
}

/** The person whom the route names for this turn, whoever holds it. */
export function getPrincipal(actor: Actor): Person {
  return actor.onBehalfOf ?? pickPerson(actor);
}

/** `actors`, each followed by their delegator if they have one. */
export function includeDelegators(actors: Actor[]): Person[] {
  return actors.flatMap((actor) => (actor.onBehalfOf ? [actor, actor.onBehalfOf] : [actor]));
}

/** The outstanding turns for which the route names `userId`, delegated or not. */
export function listOwnTurns(state: DocumentState, userId: string): Participant[] {
  return listOutstandingParticipants(state).filter((turn) => getPrincipal(turn).userId === userId);
}

/** The delegate who holds the outstanding turns of `userId`. */
export function findDelegate(state: DocumentState, userId: string): Participant | undefined {
  return listOwnTurns(state, userId).find(({ onBehalfOf }) => onBehalfOf);
}

function listMemberParticipants(state: DocumentState): Participant[] {
  return listParticipants(state).filter(({ isGuest }) => !isGuest);
}

/** Users who may read all of the document, for as long as they are active members and not guests. */
export function getReaderIds(state: DocumentState): string[] {
  const participants = includeDelegators(listMemberParticipants(state));
  return getUniqueUserIds([state.initiator, ...participants, ...state.shares]);
}

/** The initiator, coordinators, signers and delegates: the readers who are more than observers. */
export function getContributorIds(state: DocumentState): string[] {
  const reviewers = listMemberParticipants(state).filter(({ role }) => role !== 'observer');
  return getUniqueUserIds([state.initiator, ...includeDelegators(reviewers)]);
}

/** Whether members who may not open the document still see its row. */
export function isVisibleToMembers({ status, isConfidential }: DocumentState): boolean {
  return status !== 'draft' && !isConfidential;
}

/** A replacement file stays private to the initiator until it is sent. */
export function getVisibleFile(state: DocumentState, userId: string): FileInfo | null {
  return userId === state.initiator.userId ? state.file : state.sentFile;
}

export function canOpenRow({ readerIds, guestIds }: DocumentRow, userId: string): boolean {
  return readerIds.includes(userId) || guestIds.includes(userId);
}

/** A step holds a user only once, so `pendingNames` and `pendingIds` have the same order. */
export function listPendingPeople({
  pendingIds,
  pendingNames,
  pendingDelegators,
  guestIds,
}: DocumentRow): PersonLabel[] {
  const marks = pendingIds.map((userId) => ({
    isGuest: guestIds.includes(userId),
    onBehalfOf: pendingDelegators?.[userId],
  }));
  return pendingNames.map((fullName, index) => ({ fullName, ...marks[index] }));
}

export function isOverdue(
  row: Pick<DocumentRow, 'deadline' | 'pendingSince'>,
  now: number,
): boolean {
  return row.pendingSince !== null && row.deadline !== null && row.deadline <= now;
}
