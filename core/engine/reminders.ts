import { DAY_MS } from '../durations';
import { assertThat } from '../errors';
import { markCompleted } from './closing';
import { assertAllowed } from './permissions';
import { getPendingIds, getUniqueUserIds, isOverdue, listPendingParticipants } from './selectors';
import { type Command, createTransition, excludeActor, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { NoticeType } from '../schemas/notice';

const FIRST_REMINDER_DELAY_MS = 3 * DAY_MS;
const REMINDER_INTERVAL_MS = 7 * DAY_MS;

/** With a deadline, reminders are due 24 hours before it, at it, and then once a day. */
export function getNextReminderTime(deadline: number | null, now: number): number | null {
  if (deadline === null) return null;
  const daysAfterDeadline = Math.floor((now - deadline) / DAY_MS) + 1;
  return deadline + Math.max(daysAfterDeadline, -1) * DAY_MS;
}

/** Without a deadline, a turn's first reminder is derived, so a turn of format version 1 gets one too. */
export function getReminderTime({ nextReminderAt, pendingSince }: DocumentState): number | null {
  if (pendingSince === null) return null;
  return nextReminderAt ?? pendingSince + FIRST_REMINDER_DELAY_MS;
}

function getReminderType(deadline: number | null, now: number): NoticeType {
  if (deadline === null) return 'still_waiting';
  if (now < deadline) return 'deadline_soon';
  return now < deadline + DAY_MS ? 'deadline_reached' : 'overdue';
}

/** Does the scheduled work that is due at `command.at`. A second run finds nothing due. */
export function applyScheduledTransitions(state: DocumentState, command: Command): Transition {
  const { at } = command;
  const { completesAt, deadline } = state;
  if (completesAt !== null && completesAt <= at) return markCompleted(state, command);
  const reminderTime = getReminderTime(state);
  if (reminderTime === null || reminderTime > at) return createTransition(state);

  const pending = listPendingParticipants(state);
  const recipients = isOverdue(state, at) ? [...pending, state.initiator] : pending;
  return createTransition(
    { ...state, nextReminderAt: getNextReminderTime(deadline, at) ?? at + REMINDER_INTERVAL_MS },
    { notices: [{ type: getReminderType(deadline, at), userIds: getUniqueUserIds(recipients) }] },
  );
}

/** A null `deadline` removes it. The event's detail is the new deadline in ISO 8601. */
export function setDeadline(
  state: DocumentState,
  command: Command,
  deadline: number | null,
): Transition {
  const { actor, at } = command;
  assertAllowed(state, actor.userId, 'changeDeadline');
  assertThat(
    deadline === null || deadline > at,
    'deadline_in_past',
    `\`deadline\` ${deadline} is not after the current time ${at}`,
  );
  if (deadline === state.deadline) return createTransition(state);

  const nextReminderAt = getNextReminderTime(deadline, at) ?? at + FIRST_REMINDER_DELAY_MS;
  const detail = deadline === null ? null : new Date(deadline).toISOString();
  return createTransition(
    { ...state, deadline, plan: { ...state.plan, deadline }, nextReminderAt, updatedAt: at },
    {
      events: [{ action: 'deadline_changed', detail }],
      notices: [{ type: 'deadline_changed', userIds: excludeActor(getPendingIds(state), command) }],
    },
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
