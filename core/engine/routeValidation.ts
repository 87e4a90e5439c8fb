import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import type { RoutePlan } from '../schemas/route';
import type { Person } from '../schemas/user';

export interface RouteError {
  code: ErrorCode;
  /** Absent when the error concerns the whole route. */
  stepIndex?: number;
}

export function findRouteLimitErrors(steps: RoutePlan): RouteError[] {
  const participantCount = steps.flatMap((step) => step.participants).length;
  const errors: RouteError[] = [];
  if (steps.length > LIMITS.routeSteps) errors.push({ code: 'route_too_many_steps' });
  if (participantCount > LIMITS.routeParticipants)
    errors.push({ code: 'route_too_many_participants' });
  return errors;
}

/** Every reason why the plan cannot be sent at `now`. An empty list means that it is valid. */
export function findRouteErrors(
  { steps, deadline }: { steps: RoutePlan; deadline: number | null },
  membersById: ReadonlyMap<string, Person>,
  now: number,
): RouteError[] {
  const errors = findRouteLimitErrors(steps);

  steps.forEach(({ participants }, stepIndex) => {
    const userIds = participants.map(({ userId }) => userId);
    if (userIds.length === 0) errors.push({ code: 'route_empty_step', stepIndex });
    if (new Set(userIds).size < userIds.length)
      errors.push({ code: 'route_duplicate_user', stepIndex });
    if (userIds.some((userId) => !membersById.has(userId)))
      errors.push({ code: 'not_a_member', stepIndex });
    const observers = participants.filter(({ role }) => role === 'observer');
    if (observers.some(({ userId }) => membersById.get(userId)?.isGuest))
      errors.push({ code: 'route_guest_observer', stepIndex });
  });

  const hasSigner = steps.some((step) => step.participants.some(({ role }) => role === 'signer'));
  if (!hasSigner) errors.push({ code: 'route_no_signer' });
  if (deadline !== null && deadline <= now) errors.push({ code: 'deadline_in_past' });
  return errors;
}

/** Whether a coordinator can still be pending after the last signature. Valid, but rarely intended. */
export function hasCoordinatorAfterSigners(steps: RoutePlan): boolean {
  const turns = steps.flatMap(({ mode, participants }) => {
    const roles = participants.map(({ role }) => role);
    return mode === 'parallel' ? [roles] : roles.map((role) => [role]);
  });
  const lastSignerIndex = turns.findLastIndex((roles) => roles.includes('signer'));
  return lastSignerIndex >= 0 && turns.slice(lastSignerIndex).flat().includes('coordinator');
}
