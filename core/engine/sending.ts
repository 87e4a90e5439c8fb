import type { CollectionRecord } from '../collections';
import { AppError, assertThat } from '../errors';
import { advanceRoute } from './advancing';
import { assertAllowed } from './permissions';
import { getNextReminderTime } from './reminders';
import { findRouteErrors } from './routeValidation';
import { getReaderIds, getUniqueUserIds, listParticipants } from './selectors';
import {
  chainTransitions,
  type Command,
  createTransition,
  excludeActor,
  type Transition,
} from './transition';
import { type DocumentState, getRoundId } from '../schemas/document';
import type { RoutePlan, Step } from '../schemas/route';
import type { Person } from '../schemas/user';

/** Sends `state.plan` as a new round. `activeMembers` holds the route's users who are still members. */
export function startRound(
  state: DocumentState,
  command: Command,
  activeMembers: Person[],
): Transition {
  assertAllowed(state, command.actor.userId, 'edit');
  const [routeError] = findRouteErrors(
    state.plan,
    new Set(getUniqueUserIds(activeMembers)),
    command.at,
  );
  if (routeError) throw new AppError(routeError.code);
  assertThat(state.file, 'file_missing');
  assertThat(state.file.fileId !== state.corruptFileId, 'file_changed');

  const sentState: DocumentState = {
    ...state,
    status: 'under_review',
    round: state.round + 1,
    initiator: command.actor,
    steps: createSteps(state.plan.steps, activeMembers),
    sentFile: state.file,
    deadline: state.plan.deadline,
    nextReminderAt: getNextReminderTime(state.plan.deadline, command.at),
    interruption: null,
    isArchived: false,
    sentAt: command.at,
  };
  const observers = listParticipants(sentState).filter(({ role }) => role === 'observer');
  const sent = createTransition(sentState, {
    events: [{ action: 'sent' }],
    notices: [{ type: 'shared', userIds: excludeActor(getUniqueUserIds(observers), command) }],
    records: archiveRound(state),
  });
  return chainTransitions(sent, (next) => advanceRoute(next, command));
}

function createSteps(plan: RoutePlan, activeMembers: Person[]): Step[] {
  return plan.map(({ mode, participants }) => ({
    mode,
    participants: participants.map(({ userId, role }) => {
      const member = activeMembers.find((person) => person.userId === userId);
      assertThat(member, 'not_a_member');
      return {
        userId,
        fullName: member.fullName,
        position: member.position,
        role,
        state: 'waiting',
        actedAt: null,
      };
    }),
  }));
}

function archiveRound(state: DocumentState): CollectionRecord[] {
  const { id: documentId, round, sentFile: file, steps, interruption, sentAt } = state;
  if (!file || !interruption || sentAt === null) return [];
  const id = getRoundId(documentId, round);
  const readerIds = getReaderIds(state);
  return [
    {
      collection: 'rounds',
      record: { id, documentId, round, file, steps, readerIds, interruption, sentAt },
    },
  ];
}
