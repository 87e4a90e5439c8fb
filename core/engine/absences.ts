import {
  assignTurns,
  type Colleague,
  endDelegation,
  endDelegations,
  findCurrentAbsence,
  findDelegateDenialCode,
  getRequiredUserIds,
  reportMissingDeputy,
} from './delegation';
import { findDelegate, getPendingIds, getUniqueUserIds, listOwnTurns } from './selectors';
import { chainTransitions, type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import { ACTION_NOTICE_TYPES } from '../schemas/notice';
import type { RoutePlan } from '../schemas/route';
import { pickPerson } from '../schemas/user';
import type { Absence } from '../schemas/workspace';

interface DeputyConditions {
  isConfidential: boolean;
  requiredUserIds: string[];
  now: number;
}

function findAllowedDeputy(
  { deputyId }: Absence,
  members: Colleague[],
  { isConfidential, requiredUserIds, now }: DeputyConditions,
): Colleague | null {
  const deputy = members.find(({ userId }) => userId === deputyId);
  if (!deputy || isConfidential) return null;
  return findDelegateDenialCode(deputy, requiredUserIds, now) ? null : deputy;
}

/**
 * Extends `transition` with what the start or the end of each absence among `members` requires.
 * `deputies` holds their deputies, except those who have left. A second run changes nothing.
 */
export function applyAbsences(
  transition: Transition,
  command: Command,
  members: Colleague[],
  deputies: Colleague[],
): Transition {
  const applied = members.reduce(
    (previous, member) =>
      chainTransitions(previous, (next) => applyAbsence(next, command, member, deputies)),
    transition,
  );
  // Whoever held a turn only within this transition is not asked to act.
  const pendingIds = getPendingIds(applied.state);
  const notices = applied.notices.map((notice) =>
    ACTION_NOTICE_TYPES.includes(notice.type)
      ? { ...notice, userIds: notice.userIds.filter((userId) => pendingIds.includes(userId)) }
      : notice,
  );
  return { ...applied, notices };
}

function applyAbsence(
  state: DocumentState,
  { at }: Command,
  member: Colleague,
  deputies: Colleague[],
): Transition {
  const absence = findCurrentAbsence(member, at);
  const handled = state.absences.find(({ userId }) => userId === member.userId);
  if (handled?.startedAt === absence?.startedAt) return createTransition(state);

  const cleared = { ...state, absences: state.absences.filter((entry) => entry !== handled) };
  const ended = handled?.isDelegated
    ? endDelegation(cleared, pickPerson(member))
    : createTransition(cleared);
  if (!absence) return ended;
  return chainTransitions(ended, (next) => startAbsence(next, { member, absence }, deputies, at));
}

function startAbsence(
  state: DocumentState,
  { member, absence }: { member: Colleague; absence: Absence },
  deputies: Colleague[],
  now: number,
): Transition {
  const principal = pickPerson(member);
  const { userId } = principal;
  const markHandled = (next: DocumentState, isDelegated: boolean) => ({
    ...next,
    absences: [...next.absences, { userId, startedAt: absence.startedAt, isDelegated }],
  });

  // A delegate cannot pass a turn on, so the turn of an absent one goes back.
  if (listOwnTurns(state, userId).length === 0)
    return endDelegations(state, (delegate) => delegate.userId === userId);
  if (findDelegate(state, userId)) return createTransition(markHandled(state, false));

  const deputy = findAllowedDeputy(absence, deputies, {
    isConfidential: state.isConfidential,
    requiredUserIds: getRequiredUserIds(state, userId),
    now,
  });
  if (!deputy) return reportMissingDeputy(markHandled(state, false), principal);
  const delegated = assignTurns(state, { principal, holder: deputy, isAutomatic: true });
  return { ...delegated, state: markHandled(delegated.state, true) };
}

export interface PlannedAbsence {
  member: Colleague;
  until: number;
  /** Null if the turn will stay with `member`. */
  deputy: Colleague | null;
}

/** What a Send of `steps` would do for each coordinator or signer who is away. */
export function previewAbsences(
  steps: RoutePlan,
  members: Colleague[],
  { initiatorId, ...conditions }: { initiatorId: string; isConfidential: boolean; now: number },
): PlannedAbsence[] {
  const actorIds = getUniqueUserIds(
    steps.flatMap((step) => step.participants).filter(({ role }) => role !== 'observer'),
  );
  const requiredUserIds = [initiatorId, ...actorIds];
  return actorIds.flatMap((actorId) => {
    const member = members.find(({ userId }) => userId === actorId);
    const absence = member && findCurrentAbsence(member, conditions.now);
    if (!absence) return [];
    const deputy = findAllowedDeputy(absence, members, { ...conditions, requiredUserIds });
    if (deputy) requiredUserIds.push(deputy.userId);
    return [{ member, until: absence.until, deputy }];
  });
}
