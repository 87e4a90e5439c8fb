import type { CollectionRecord } from '../collections';
import { type AuditAction, SYSTEM_USER_ID } from '../schemas/auditEvent';
import type { DocumentState } from '../schemas/document';
import type { NoticeType } from '../schemas/notice';
import type { Actor, Person } from '../schemas/user';

/** Who acts, and when. The engine has no clock of its own. */
export interface Command {
  actor: Actor;
  at: number;
}

export const SYSTEM_ACTOR: Person = { userId: SYSTEM_USER_ID, fullName: '', position: null };

export interface EventDraft {
  action: AuditAction;
  detail?: string | null;
  /** Defaults to the hash of the file that is visible to the actor. */
  sha256?: string;
  /** Defaults to the command's actor. */
  actor?: Actor;
}

export interface NoticeDraft {
  type: NoticeType;
  userIds: string[];
  detail?: string | null;
  /** Defaults to the command's actor. */
  actor?: Actor;
}

/** The result of an engine function. The server stores all of it in one commit. */
export interface Transition {
  state: DocumentState;
  events: EventDraft[];
  notices: NoticeDraft[];
  records: CollectionRecord[];
}

export function createTransition(
  state: DocumentState,
  effects: Partial<Omit<Transition, 'state'>> = {},
): Transition {
  return { state, events: [], notices: [], records: [], ...effects };
}

/** Applies `getNext` to the state after `first`, and concatenates the effects of both. */
export function chainTransitions(
  first: Transition,
  getNext: (state: DocumentState) => Transition,
): Transition {
  const next = getNext(first.state);
  return {
    state: next.state,
    events: [...first.events, ...next.events],
    notices: [...first.notices, ...next.notices],
    records: [...first.records, ...next.records],
  };
}

/** The id for a child record (a comment or a filing) that the next commit creates. */
export function getNextRecordId(state: DocumentState): string {
  return `${state.id}_${state.revision + 1}`;
}

export function excludeActor(userIds: string[], { actor }: Command): string[] {
  return userIds.filter((userId) => userId !== actor.userId);
}
