import { DAY_MS } from '../durations';
import { assertThat } from '../errors';
import { markCompleted } from './closing';
import { assertAllowed } from './permissions';
import { getPendingIds, getUniqueUserIds, listPendingParticipants } from './selectors';
import { type Command, createTransition, excludeActor, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { NoticeType } from '../schemas/notice';

/** Reminders are due 24 hours before the deadline, at the deadline, and then once a day. */
export function getNextReminderTime(deadline: number | null, now: number): number | null {
  if (deadline === null) return null;
  const daysAfterDeadline = Math.floor((now - deadline) / DAY_MS) + 1;
  return deadline + Math.max(daysAfterDeadline, -1) * DAY_MS;
}

function getReminderType(deadline: number, now: number): NoticeType {
  if (now < deadline) return 'deadline_soon';
  return now < deadline + DAY_MS ? 'deadline_reached' : 'overdue';
}

/** Does the scheduled work that is due at `command.at`. A second run finds nothing due. */
export function applyScheduledTransitions(state: DocumentState, command: Command): Transition {
  const { completesAt, deadline, nextReminderAt } = state;
  if (completesAt !== null && completesAt <= command.at) return markCompleted(state, command);
  if (deadline === null || nextReminderAt === null || nextReminderAt > command.at)
    return createTransition(state);

  const type = getReminderType(deadline, command.at);
  const pending = listPendingParticipants(state);
  const recipients = type === 'deadline_soon' ? pending : [...pending, state.initiator];
  return createTransition(
    { ...state, nextReminderAt: getNextReminderTime(deadline, command.at) },
    { notices: [{ type, userIds: getUniqueUserIds(recipients) }] },
  );
}

/** Once a day for each turn: `nudgedAt` is reset when the next participants become pending. */
export function nudgePending(state: DocumentState, command: Command): Transition {
  assertAllowed(state, command.actor.userId, 'nudge');
  assertThat(state.nudgedAt === null || command.at - state.nudgedAt >= DAY_MS, 'nudge_too_soon');
  return createTransition(
    { ...state, nudgedAt: command.at },
    {
      events: [{ action: 'nudged' }],
      notices: [{ type: 'nudged', userIds: excludeActor(getPendingIds(state), command) }],
    },
  );
}
