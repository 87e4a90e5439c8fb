import { MINUTE_MS } from '../durations';
import { closeRoute, markCompleted, notifyGuestsOfCopy, updateParticipants } from './closing';
import { getReaderIds, getUniqueUserIds, isOutstanding, listParticipants } from './selectors';
import {
  chainTransitions,
  type Command,
  createTransition,
  excludeActor,
  type NoticeDraft,
  SYSTEM_ACTOR,
  type Transition,
} from './transition';
import type { DocumentState } from '../schemas/document';
import type { Participant, RouteRole } from '../schemas/route';

/** How long a document stays `signed` before the schedule completes it. */
export const AUTO_COMPLETE_DELAY_MS = 10 * MINUTE_MS;

/** Runs after a Send, an approval or a signature: sets the status and the next pending participants. */
export function advanceRoute(previous: DocumentState, command: Command): Transition {
  const state = { ...previous, updatedAt: command.at };
  const outstanding = listParticipants(state).filter(isOutstanding);
  const isRouteFinished = outstanding.length === 0;

  if (state.status === 'signed') {
    return isRouteFinished
      ? chainTransitions(
          markCompleted(state, { ...command, actor: SYSTEM_ACTOR }),
          notifyGuestsOfCopy,
        )
      : activateNextTurn(state, command);
  }
  if (outstanding.some(({ role }) => role === 'signer')) return activateNextTurn(state, command);

  const signed = createTransition(
    { ...state, status: 'signed' },
    { notices: [{ type: 'signed', userIds: excludeActor(getReaderIds(state), command) }] },
  );
  return chainTransitions(signed, (next) =>
    isRouteFinished
      ? notifyGuestsOfCopy({
          ...closeRoute(next),
          completesAt: command.at + AUTO_COMPLETE_DELAY_MS,
        })
      : activateNextTurn(next, command),
  );
}

function activateNextTurn(state: DocumentState, command: Command): Transition {
  const stepIndex = state.steps.findIndex(({ participants }) => participants.some(isOutstanding));
  const step = state.steps[stepIndex];
  if (!step) throw new Error(`Document ${state.id} has no step with an outstanding participant`);

  const outstanding = step.participants.filter(isOutstanding);
  const turn = step.mode === 'parallel' ? outstanding : outstanding.slice(0, 1);
  const activated = turn.filter((participant) => participant.state === 'waiting');
  if (activated.length === 0) return createTransition(state);

  const activatedGuestIds = getUniqueUserIds(activated.filter(({ isGuest }) => isGuest));
  return createTransition(
    {
      ...updateParticipants(state, activated, { state: 'pending' }),
      currentStep: stepIndex + 1,
      pendingSince: command.at,
      guestIds: [...new Set([...state.guestIds, ...activatedGuestIds])],
      nextReminderAt: state.deadline === null ? null : state.nextReminderAt,
      nudgedAt: null,
    },
    { notices: createTurnNotices(state, activated) },
  );
}

/** Asks each of `holders` to act, in the sender's name. */
export function createTurnNotices(state: DocumentState, holders: Participant[]): NoticeDraft[] {
  const request = { actor: state.sender, detail: state.message };
  return [
    { type: 'approval_required', userIds: getUserIdsWithRole(holders, 'coordinator'), ...request },
    { type: 'signature_required', userIds: getUserIdsWithRole(holders, 'signer'), ...request },
  ];
}

function getUserIdsWithRole(participants: Participant[], role: RouteRole): string[] {
  return getUniqueUserIds(participants.filter((participant) => participant.role === role));
}
