import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { expectScreenWithText, launchApp } from './support/app';
import {
  COMPLETED,
  COORDINATOR,
  DRAFT,
  OWNER,
  RECORDS,
  RETURNED,
  SIGNED,
  SIGNER,
  WORKSPACE_ID,
} from './support/recordedData';
import { findRecord, storeRecord } from './support/recordedServices';
import { getStageScreens } from '../../src/navigation/stageScreens';

interface ScreenCase {
  name: string;
  path: string;
  /** Appears once the screen has its data. */
  text: string | RegExp;
  userId?: string | null;
  arrange?: () => void;
}

const COMPONENTS = Object.assign(
  {},
  ...['signedOut', 'newUser', 'noWorkspace', 'inWorkspace'].map((stage) =>
    getStageScreens(stage, false),
  ),
);

function clearOwnerName(): void {
  storeRecord('users', { ...findRecord('users', OWNER.userId), fullName: '' });
}

function makeSignerGuest(): void {
  const membership = findRecord('memberships', `${WORKSPACE_ID}_${SIGNER.userId}`);
  storeRecord('memberships', { ...membership, isGuest: true });
}

function changeFileOfFirstRound(): void {
  const [round] = RECORDS.rounds;
  storeRecord('rounds', { ...round, file: { ...round.file, sha256: '0'.repeat(64) } });
}

const SCREEN_CASES: ScreenCase[] = [
  { name: 'Welcome', path: '', userId: null, text: 'Continue with e-mail' },
  { name: 'SignIn', path: 'sign-in', userId: null, text: 'Send code' },
  {
    name: 'SignInLink',
    path: 'sign-in/link#email=dana%2Bwork%40example.com&token=abc',
    userId: null,
    text: /dana\+work@example\.com/,
  },
  { name: 'ProfileSetup', path: '', arrange: clearOwnerName, text: 'Save and continue' },
  { name: 'Workspaces', path: 'workspaces', text: 'Test workspace' },
  {
    name: 'DocumentLink',
    path: 'documents/other#workspaceId=other&email=dana%40example.com',
    text: 'This link is for another address',
  },
  { name: 'Tabs', path: '?tab=sent', text: SIGNED.title },
  { name: 'Tabs', path: 'folders', text: 'Contracts' },
  { name: 'Tabs', path: 'search', text: SIGNED.title },
  { name: 'Tabs', path: 'notices', text: SIGNED.title },
  { name: 'Tabs', path: 'account', text: 'Sign out' },
  { name: 'Tabs', path: '', userId: SIGNER.userId, arrange: makeSignerGuest, text: /are a guest/ },
  { name: 'Folder', path: `folders/${DRAFT.folderId}`, text: DRAFT.title },
  { name: 'NewDocument', path: 'new', text: 'Upload PDF' },
  { name: 'Scanner', path: 'scan', text: 'No pages yet' },
  { name: 'Document', path: `documents/${SIGNED.id}`, text: '1 of 1' },
  { name: 'EditDocument', path: `documents/${DRAFT.id}/edit`, text: 'Save' },
  { name: 'RouteEditor', path: `documents/${DRAFT.id}/route`, text: 'Step 1' },
  { name: 'Placement', path: `documents/${RETURNED.id}/signatures`, text: 'Add box here' },
  {
    name: 'Changes',
    path: `documents/${SIGNED.id}/changes`,
    arrange: changeFileOfFirstRound,
    text: /The rent is/,
  },
  { name: 'File', path: `documents/${SIGNED.id}/file?round=1`, text: '1 of 1' },
  { name: 'Share', path: `documents/${COMPLETED.id}/share`, text: SIGNER.fullName },
  { name: 'Verify', path: `documents/${COMPLETED.id}/verify`, text: 'All signatures are valid' },
  { name: 'Filing', path: `documents/${COMPLETED.id}/filing`, text: 'Tax office' },
  { name: 'CheckFile', path: 'check', text: 'Choose a PDF' },
  { name: 'CheckCopy', path: 'check-copy', userId: null, text: 'No account needed' },
  { name: 'Profile', path: 'profile', text: 'Tax ID' },
  { name: 'Members', path: 'members', text: COORDINATOR.fullName },
  { name: 'Devices', path: 'devices', userId: SIGNER.userId, text: 'Office computer' },
  { name: 'Security', path: 'security', text: 'App lock' },
  { name: 'Help', path: 'help', text: 'Help' },
  { name: 'About', path: 'about', text: 'Only you hold your key' },
  { name: 'Privacy', path: 'privacy', text: 'Crash reports' },
];

it('has a case for every screen', () => {
  const coveredNames = SCREEN_CASES.map(({ name }) => name);
  expect(Object.keys(COMPONENTS).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

it.each(SCREEN_CASES)('renders $name at /$path', async ({ name, path, text, userId, arrange }) => {
  arrange?.();
  await launchApp(path, userId);
  await expectScreenWithText(text);
  expect(screen.UNSAFE_queryByType(COMPONENTS[name])).not.toBeNull();
});
