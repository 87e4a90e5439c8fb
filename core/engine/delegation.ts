import { AppError, type ErrorCode } from '../errors';
import { createTurnNotices } from './advancing';
import { assertAllowed } from './permissions';
import {
  findDelegate,
  getPrincipal,
  getUniqueUserIds,
  includeDelegators,
  listOutstandingParticipants,
  listOwnTurns,
  listParticipants,
} from './selectors';
import {
  chainTransitions,
  type Command,
  createTransition,
  type NoticeDraft,
  SYSTEM_ACTOR,
  type Transition,
} from './transition';
import type { DocumentState } from '../schemas/document';
import type { Participant } from '../schemas/route';
import { type Person, pickPerson } from '../schemas/user';
import type { Absence, Membership } from '../schemas/workspace';

/** What the engine needs of a membership. */
export type Colleague = Person & Partial<Pick<Membership, 'status' | 'absence'>>;

export function findCurrentAbsence({ absence }: Colleague, now: number): Absence | null {
  return absence && absence.until > now ? absence : null;
}

/** Who cannot take a turn of `delegatorId`, because two required people would become one. */
export function getRequiredUserIds(state: DocumentState, delegatorId: string): string[] {
  const otherTurns = listParticipants(state).filter(
    (turn) => turn.role !== 'observer' && getPrincipal(turn).userId !== delegatorId,
  );
  const people = [state.initiator, state.sender, ...includeDelegators(otherTurns)];
  return [delegatorId, ...getUniqueUserIds(people)];
}

/** The reason why `delegate` may not take a turn, or null if they may. */
export function findDelegateDenialCode(
  delegate: Colleague,
  requiredUserIds: string[],
  now: number,
): ErrorCode | null {
  if (delegate.isGuest) return 'guest_not_allowed';
  if (delegate.status === 'invited') return 'not_a_member';
  if (requiredUserIds.includes(delegate.userId)) return 'delegate_on_route';
  return findCurrentAbsence(delegate, now) ? 'delegate_away' : null;
}

export function assertDelegateAllowed(
  delegate: Colleague,
  requiredUserIds: string[],
  now: number,
): void {
  const denialCode = findDelegateDenialCode(delegate, requiredUserIds, now);
  if (denialCode) throw new AppError(denialCode, `User ${delegate.userId} cannot be a delegate`);
}

/** Passes all of the actor's outstanding turns to `delegate`, in place of any earlier delegate. */
export function delegateOwnTurns(
  state: DocumentState,
  { actor, at }: Command,
  delegate: Colleague,
): Transition {
  assertAllowed(state, actor.userId, 'delegate');
  assertDelegateAllowed(delegate, getRequiredUserIds(state, actor.userId), at);
  return assignTurns(state, { principal: actor, holder: delegate, isAutomatic: false });
}

export function takeBackOwnTurns(state: DocumentState, { actor }: Command): Transition {
  assertAllowed(state, actor.userId, 'revokeDelegation');
  return assignTurns(state, { principal: actor, holder: actor, isAutomatic: false });
}

/** Gives back the outstanding turns of each delegate who matches. */
export function endDelegations(
  state: DocumentState,
  isEnded: (delegate: Person) => boolean,
): Transition {
  return listOutstandingParticipants(state)
    .filter((turn) => turn.onBehalfOf && isEnded(turn))
    .map(getPrincipal)
    .reduce(
      (transition, principal) =>
        chainTransitions(transition, (next) => endDelegation(next, principal)),
      createTransition(state),
    );
}

/** Without a delegate it changes nothing. If `principal` is still away, the initiator is told. */
export function endDelegation(state: DocumentState, principal: Person): Transition {
  if (!findDelegate(state, principal.userId)) return createTransition(state);
  const ended = assignTurns(state, { principal, holder: principal, isAutomatic: true });
  const isAway = state.absences.some(({ userId }) => userId === principal.userId);
  return isAway ? chainTransitions(ended, (next) => reportMissingDeputy(next, principal)) : ended;
}

export function reportMissingDeputy(state: DocumentState, absentee: Person): Transition {
  const userIds = [state.initiator.userId].filter((userId) => userId !== absentee.userId);
  return createTransition(state, {
    notices: [{ type: 'deputy_unavailable', userIds, actor: absentee }],
  });
}

interface Assignment {
  principal: Person;
  /** A delegate, or `principal`. */
  holder: Person;
  /** Whether the server does it for `principal`. */
  isAutomatic: boolean;
}

/** Makes `holder` hold the outstanding turns of `principal`. It checks no permission. */
export function assignTurns(state: DocumentState, assignment: Assignment): Transition {
  const { principal, holder, isAutomatic } = assignment;
  const turns = listOwnTurns(state, principal.userId);
  const [previousHolder] = turns;
  if (!previousHolder || previousHolder.userId === holder.userId) return createTransition(state);

  const steps = state.steps.map((step) => ({
    ...step,
    participants: step.participants.map((turn) =>
      turns.includes(turn) ? replaceHolder(turn, assignment) : turn,
    ),
  }));
  // The end of an absence takes back only the assignment that it made itself.
  const absences = state.absences.map((absence) =>
    absence.userId === principal.userId ? { ...absence, isDelegated: false } : absence,
  );
  const actor = isAutomatic ? { ...SYSTEM_ACTOR, onBehalfOf: principal } : principal;
  const pendingTurn = turns.find((turn) => turn.state === 'pending');
  return createTransition(
    { ...state, steps, absences },
    {
      events: [
        holder.userId === principal.userId
          ? { action: 'delegation_ended', detail: previousHolder.fullName, actor }
          : { action: 'delegated', detail: holder.fullName, actor },
      ],
      notices: pendingTurn ? createAssignmentNotices(state, pendingTurn, assignment) : [],
    },
  );
}

function replaceHolder(
  { onBehalfOf: _, ...turn }: Participant,
  { principal, holder }: Assignment,
): Participant {
  const isDelegated = holder.userId !== principal.userId;
  return { ...turn, ...pickPerson(holder), ...(isDelegated && { onBehalfOf: principal }) };
}

/** A turn that has not come yet needs none: its holder is asked when it comes. */
function createAssignmentNotices(
  state: DocumentState,
  pendingTurn: Participant,
  assignment: Assignment,
): NoticeDraft[] {
  const { principal, holder, isAutomatic } = assignment;
  const isTakenBack = !isAutomatic && holder.userId === principal.userId;
  const previousDelegateIds = pendingTurn.onBehalfOf ? [pendingTurn.userId] : [];
  return [
    { type: 'delegation_ended', userIds: previousDelegateIds, actor: principal },
    ...createTurnNotices(state, isTakenBack ? [] : [replaceHolder(pendingTurn, assignment)]),
  ];
}
