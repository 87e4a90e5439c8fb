import type { CollectionRecord } from '../collections';
import { AppError, assertThat } from '../errors';
import { applyAbsences } from './absences';
import { advanceRoute } from './advancing';
import type { Colleague } from './delegation';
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
import { type Person, pickPerson } from '../schemas/user';

/** Sends `state.plan` as a new round. `members` holds the memberships of the route's users and their deputies. */
export function startRound(
  state: DocumentState,
  command: Command,
  members: Colleague[],
  message: string | null = null,
): Transition {
  assertAllowed(state, command.actor.userId, 'edit');
  const membersById = new Map(members.map((member) => [member.userId, member]));
  const [routeError] = findRouteErrors(state.plan, membersById, command.at);
  if (routeError) throw new AppError(routeError.code);
  assertThat(state.file, 'file_missing');
  assertThat(state.file.fileId !== state.corruptFileId, 'file_changed');

  const sentState: DocumentState = {
    ...state,
    status: 'under_review',
    round: state.round + 1,
    initiator: command.actor,
    sender: command.actor,
    steps: createSteps(state.plan.steps, membersById),
    message,
    guestIds: [],
    absences: [],
    sentFile: state.file,
    deadline: state.plan.deadline,
    nextReminderAt: getNextReminderTime(state.plan.deadline, command.at),
    interruption: null,
    isArchived: false,
    sentAt: command.at,
  };
  const observers = listParticipants(sentState).filter(({ role }) => role === 'observer');
  const sent = createTransition(sentState, {
    events: [{ action: 'sent', detail: message }],
    notices: [
      {
        type: 'shared',
        userIds: excludeActor(getUniqueUserIds(observers), command),
        detail: message,
      },
    ],
    records: archiveRound(state),
  });
  const started = chainTransitions(sent, (next) => advanceRoute(next, command));
  return applyAbsences(started, command, members, members);
}

function createSteps(plan: RoutePlan, membersById: ReadonlyMap<string, Person>): Step[] {
  return plan.map(({ mode, participants }) => ({
    mode,
    participants: participants.map(({ userId, ...assignment }) => {
      const member = membersById.get(userId);
      assertThat(member, 'not_a_member');
      return { ...pickPerson(member), ...assignment, state: 'waiting', actedAt: null };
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
