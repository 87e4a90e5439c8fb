import { EMPTY_AUDIT_HEAD } from '../audit/chain';
import { AppError } from '../errors';
import { assertAllowed } from './permissions';
import { assertPlacementsValid, removePlacements } from './placements';
import { findRouteLimitErrors } from './routeValidation';
import { type Command, createTransition, type Transition } from './transition';
import { type DocumentDetails, type DocumentState, FORMAT_VERSION } from '../schemas/document';
import type { FileInfo } from '../schemas/file';

export function createDraftState(
  fields: DocumentDetails & { id: string; workspaceId: string },
  command: Command,
): Transition {
  const state: DocumentState = {
    ...fields,
    formatVersion: FORMAT_VERSION,
    revision: 0,
    status: 'draft',
    round: 0,
    currentStep: 0,
    initiator: command.actor,
    sender: command.actor,
    file: null,
    sentFile: null,
    corruptFileId: null,
    plan: { steps: [], deadline: null },
    steps: [],
    message: null,
    guestIds: [],
    guestIdsWithCopy: [],
    shares: [],
    accessRequests: [],
    absences: [],
    interruption: null,
    deadline: null,
    sentAt: null,
    pendingSince: null,
    completesAt: null,
    nextReminderAt: null,
    nudgedAt: null,
    filingStatus: null,
    isArchived: false,
    isConfidential: false,
    auditHead: EMPTY_AUDIT_HEAD,
    createdAt: command.at,
    updatedAt: command.at,
  };
  return createTransition(state, { events: [{ action: 'created', detail: fields.title }] });
}

/** The row shows an edit at once, so the guests of the ended round lose the document with it. */
function applyUnsentEdit(
  state: DocumentState,
  command: Command,
  changes: Partial<DocumentState>,
): DocumentState {
  return { ...state, ...changes, guestIds: [], updatedAt: command.at };
}

export function editDetails(
  state: DocumentState,
  command: Command,
  details: DocumentDetails,
): Transition {
  assertAllowed(state, command.actor.userId, 'edit');
  const fieldNames = Object.keys(details) as (keyof DocumentDetails)[];
  if (fieldNames.every((name) => details[name] === state[name])) return createTransition(state);
  return createTransition(applyUnsentEdit(state, command, details), {
    events: [{ action: 'edited', detail: details.title }],
  });
}

export function attachFile(state: DocumentState, command: Command, file: FileInfo): Transition {
  assertAllowed(state, command.actor.userId, 'edit');
  const plan = { ...state.plan, steps: removePlacements(state.plan.steps) };
  return createTransition(applyUnsentEdit(state, command, { file, plan }), {
    events: [{ action: 'file_uploaded', detail: file.fileName }],
  });
}

/** Keeps the route editor's unsent work. It is not audited, because it has no effect until Send. */
export function editPlan(
  state: DocumentState,
  command: Command,
  plan: DocumentState['plan'],
): Transition {
  assertAllowed(state, command.actor.userId, 'edit');
  const [limitError] = findRouteLimitErrors(plan.steps);
  if (limitError) throw new AppError(limitError.code);
  assertPlacementsValid(plan.steps, state.file);
  return createTransition({ ...state, plan });
}

export function moveToFolder(
  state: DocumentState,
  command: Command,
  folder: { id: string; name: string } | null,
): Transition {
  assertAllowed(state, command.actor.userId, 'move');
  return createTransition(
    { ...state, folderId: folder?.id ?? null },
    { events: [{ action: 'moved', detail: folder?.name }] },
  );
}

export function setArchived(
  state: DocumentState,
  command: Command,
  isArchived: boolean,
): Transition {
  assertAllowed(state, command.actor.userId, 'archive');
  return createTransition(
    { ...state, isArchived, updatedAt: command.at },
    { events: [{ action: isArchived ? 'archived' : 'restored' }] },
  );
}
