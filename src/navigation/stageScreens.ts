import type { ComponentType } from 'react';

import { deferScannerScreen, deferScreen } from './screenChunks';
import { TabNavigator } from './TabNavigator';
import type { ScreenName, ScreenProps } from './types';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { DocumentScreen } from '../screens/document/DocumentScreen';

export type Stage = 'signedOut' | 'newUser' | 'noWorkspace' | 'inWorkspace';
type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const INFO_SCREENS: Screens = {
  Help: deferScreen('HelpScreen'),
  About: deferScreen('AboutScreen'),
  Privacy: deferScreen('PrivacyScreen'),
};

/** The screens that exist at each stage of a session. The first one is where the stage starts. */
export const STAGE_SCREENS: Record<Stage, Screens> = {
  signedOut: {
    Welcome: WelcomeScreen,
    SignIn: deferScreen('SignInScreen'),
    SignInLink: SignInLinkScreen,
    ...INFO_SCREENS,
  },
  newUser: { ProfileSetup: deferScreen('ProfileSetupScreen'), ...INFO_SCREENS },
  noWorkspace: {
    Workspaces: deferScreen('WorkspacesScreen'),
    Profile: deferScreen('ProfileScreen'),
    Devices: deferScreen('DevicesScreen'),
    Security: deferScreen('SecurityScreen'),
    ...INFO_SCREENS,
  },
  inWorkspace: {
    Tabs: TabNavigator,
    Workspaces: deferScreen('WorkspacesScreen'),
    Folder: deferScreen('FolderScreen'),
    NewDocument: deferScreen('NewDocumentScreen'),
    EditDocument: deferScreen('EditDocumentScreen'),
    Scanner: deferScannerScreen('ScannerScreen'),
    RouteEditor: deferScreen('RouteEditorScreen'),
    Document: DocumentScreen,
    File: deferScreen('FileScreen'),
    Verify: deferScreen('VerifyScreen'),
    Share: deferScreen('ShareScreen'),
    Filing: deferScreen('FilingScreen'),
    CheckFile: deferScreen('CheckFileScreen'),
    Profile: deferScreen('ProfileScreen'),
    Members: deferScreen('MembersScreen'),
    Devices: deferScreen('DevicesScreen'),
    Security: deferScreen('SecurityScreen'),
    ...INFO_SCREENS,
  },
};
