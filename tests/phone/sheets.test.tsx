import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp, listBareStrings, pressControl } from './support/app';
import { storeInterruptedScan } from './support/camera';
import {
  COMPLETED,
  COORDINATOR,
  DRAFT,
  OWNER,
  RECORDS,
  RETURNED,
  SIGNED,
  SIGNER,
  UNDER_REVIEW,
  WORKSPACE_ID,
} from './support/recordedData';
import { changeDocument, findRecord, storeRecord } from './support/recordedServices';
import { editPlan } from '../../core/engine/drafting';
import { startRound } from '../../core/engine/sending';

interface SheetCase {
  /** The sheet's component, and those that it is built on. */
  names: string[];
  path: string;
  /** The controls to press, or other things to do, in order. */
  steps: (string | RegExp | (() => Promise<void>))[];
  userId?: string;
  arrange?: () => void;
}

const getMembership = (userId: string) => findRecord('memberships', `${WORKSPACE_ID}_${userId}`);

function sendDraftToSigner({ isGuest = false } = {}): void {
  const signer = { ...getMembership(SIGNER.userId), isGuest };
  const steps = [{ mode: 'sequential', participants: [{ userId: signer.userId, role: 'signer' }] }];
  storeRecord('memberships', signer);
  changeDocument(
    DRAFT.id,
    (state, command) =>
      startRound(editPlan(state, command, { steps, deadline: null }).state, command, [signer]),
    OWNER.userId,
  );
}

function inviteOwnerToOtherWorkspace(): void {
  storeRecord('memberships', {
    ...getMembership(OWNER.userId),
    id: `other_${OWNER.userId}`,
    workspaceId: 'other',
    status: 'invited',
  });
}

function storeFormerMember(): void {
  storeRecord('formerMembers', {
    id: `${WORKSPACE_ID}_dana`,
    workspaceId: WORKSPACE_ID,
    userId: 'dana',
    fullName: 'Dana Ek',
    position: null,
    transfer: null,
    dueAt: null,
  });
}

function resetFiling(): void {
  storeRecord('documentStates', { ...COMPLETED, filingStatus: 'awaiting' });
}

function addPageToDraft(): void {
  storeRecord('documentStates', { ...DRAFT, file: { ...DRAFT.file, pageCount: 2 } });
}

function storeNamedRoute(): void {
  storeRecord('savedRoutes', { ...RECORDS.savedRoutes[0], id: 'named', name: 'Leases' });
}

async function pressLinkInPdf(): Promise<void> {
  fireEvent(await screen.findByTestId('pdf'), 'pressLink', 'https://example.com/terms');
}

async function typeSearchWord(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Word or phrase'), 'rent');
  await screen.findByText('1 match');
}

const AS_COORDINATOR = { path: `documents/${UNDER_REVIEW.id}`, userId: COORDINATOR.userId };
const AS_SIGNER = { path: `documents/${DRAFT.id}`, userId: SIGNER.userId };
const DRAFT_PATH = `documents/${DRAFT.id}`;
const SIGNED_PATH = `documents/${SIGNED.id}`;
const ROUTE_PATH = `documents/${RETURNED.id}/route`;
const FILING_PATH = `documents/${COMPLETED.id}/filing`;

const SHEET_CASES: SheetCase[] = [
  { names: ['ActionMenuSheet'], path: DRAFT_PATH, steps: ['More actions'] },
  {
    names: ['DeleteDraftSheet', 'ConfirmSheet'],
    path: DRAFT_PATH,
    steps: ['More actions', 'Delete draft'],
  },
  {
    names: ['MoveDocumentSheet', 'FolderPickerSheet'],
    path: DRAFT_PATH,
    steps: ['More actions', 'Move to folder'],
  },
  { names: ['GoToPageSheet'], path: DRAFT_PATH, steps: ['1 of 2'], arrange: addPageToDraft },
  {
    names: ['FindForm', 'MatchList'],
    path: DRAFT_PATH,
    steps: ['Find in the document', typeSearchWord],
  },
  { names: ['LinkSheet'], path: DRAFT_PATH, steps: [pressLinkInPdf] },
  { names: ['DecisionSheet', 'ReasonSheet'], ...AS_COORDINATOR, steps: ['Return'] },
  { names: ['DelegateSheet'], ...AS_COORDINATOR, steps: ['More actions', 'Pass my turn'] },
  {
    names: ['DeadlineSheet'],
    path: `documents/${UNDER_REVIEW.id}`,
    steps: ['More actions', 'Change the deadline'],
  },
  { names: ['SignSheet'], ...AS_SIGNER, arrange: sendDraftToSigner, steps: ['Sign'] },
  {
    names: ['RequestChangesSheet'],
    ...AS_SIGNER,
    arrange: () => sendDraftToSigner({ isGuest: true }),
    steps: ['Ask for changes'],
  },
  {
    names: ['RecallSheet'],
    path: `documents/${UNDER_REVIEW.id}`,
    steps: ['More actions', 'Recall'],
  },
  { names: ['CompleteSheet'], path: SIGNED_PATH, steps: ['Complete'] },
  { names: ['RoundsSheet'], path: SIGNED_PATH, steps: ['Route', 'Earlier rounds'] },
  {
    names: ['ExportSheet'],
    path: `documents/${COMPLETED.id}`,
    steps: ['More actions', 'Signed copy'],
  },
  {
    names: ['FilingDetailsSheet', 'FilingEntrySheet'],
    path: FILING_PATH,
    arrange: resetFiling,
    steps: ['Record the filing'],
  },
  { names: ['FilingOutcomeSheet'], path: FILING_PATH, steps: ['Record the answer'] },
  {
    names: ['CreateFolderSheet', 'NameSheet', 'FormSheet'],
    path: 'folders',
    steps: ['New folder'],
  },
  {
    names: ['RenameFolderSheet', 'FolderOperationSheet'],
    path: 'folders',
    steps: ['Options for Contracts', 'Rename folder'],
  },
  {
    names: ['ParticipantPickerSheet', 'MemberPickerSheet'],
    path: ROUTE_PATH,
    steps: ['Add signer'],
  },
  {
    names: ['FolderOperationSheet', 'ConfirmSheet'],
    path: 'folders',
    steps: ['Options for Contracts', 'Delete folder'],
  },
  { names: ['ParticipantSheet'], path: ROUTE_PATH, steps: [COORDINATOR.fullName] },
  { names: ['SaveRouteSheet'], path: ROUTE_PATH, steps: ['Save route'] },
  { names: ['SavedRoutesSheet'], path: ROUTE_PATH, steps: ['Saved routes'] },
  {
    names: ['DeleteRouteSheet'],
    path: ROUTE_PATH,
    arrange: storeNamedRoute,
    steps: ['Saved routes', /^Delete “/],
  },
  { names: ['DiscardSheet'], path: 'new', steps: ['Invoice', 'Back'] },
  { names: ['InterruptedScanSheet'], path: '', arrange: storeInterruptedScan, steps: [] },
  { names: ['KindSheet'], path: 'search', steps: ['Kind: Any kind'] },
  { names: ['StatusSheet'], path: 'search', steps: ['Status: Any status'] },
  { names: ['DownloadAllSheet'], path: 'search', steps: ['Download all'] },
  { names: ['DateRangeSheet'], path: 'search', steps: ['Date: Any time', 'Choose dates'] },
  {
    names: ['BatchSheet'],
    path: '',
    userId: COORDINATOR.userId,
    steps: ['Select', 'Select all', 'Continue (1)'],
  },
  { names: ['RevokeKeySheet'], path: 'devices', userId: SIGNER.userId, steps: ['Revoke'] },
  { names: ['DrawingSheet'], path: 'account', steps: ['My signature'] },
  { names: ['SignOutButton', 'ConfirmSheet'], path: 'account', steps: ['Sign out'] },
  { names: ['DeleteAccountSheet'], path: 'security', steps: ['Delete my account'] },
  { names: ['SignOutEverywhereSheet'], path: 'security', steps: ['Sign out everywhere'] },
  { names: ['CreateWorkspaceSheet'], path: 'workspaces', steps: ['Create workspace'] },
  {
    names: ['DeclineInvitationSheet'],
    path: 'workspaces',
    arrange: inviteOwnerToOtherWorkspace,
    steps: ['Decline'],
  },
  { names: ['LeaveWorkspaceSheet'], path: 'account', steps: ['Leave workspace'] },
  { names: ['AbsenceSheet'], path: 'account', steps: ['Away until…'] },
  { names: ['RenameWorkspaceSheet'], path: 'account', steps: ['Rename workspace'] },
  { names: ['DeleteWorkspaceSheet'], path: 'account', steps: ['Delete workspace'] },
  { names: ['TransferSheet'], path: 'members', arrange: storeFormerMember, steps: ['Dana Ek'] },
  { names: ['InviteSheet'], path: 'members', steps: ['Invite someone'] },
  { names: ['MemberSheet'], path: 'members', steps: [COORDINATOR.fullName] },
  {
    names: ['MemberRemovalSheet'],
    path: 'members',
    steps: [COORDINATOR.fullName, 'Remove from workspace'],
  },
];

function listSheetNamesInSource(): string[] {
  return readdirSync('src', { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .flatMap(
      (path) =>
        readFileSync(join('src', path), 'utf8').match(/(?<=function )[A-Z]\w+Sheet\b/g) ?? [],
    );
}

function isMounted(componentName: string): boolean {
  return screen.UNSAFE_root.findAll(({ type }) => type.name === componentName).length > 0;
}

it('has a case for every sheet', () => {
  const coveredNames = SHEET_CASES.flatMap(({ names }) => names);
  const sheetNames = listSheetNamesInSource();
  expect(sheetNames).toContain('SignSheet');
  expect(sheetNames.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

it.each(SHEET_CASES)('renders $names.0', async ({ names, path, steps, userId, arrange }) => {
  arrange?.();
  await launchApp(path, userId);
  for (const step of steps) await (typeof step === 'function' ? step() : pressControl(step));
  await waitFor(() => expect(names.filter(isMounted)).toEqual(names));
  expect(listBareStrings()).toEqual([]);
});
