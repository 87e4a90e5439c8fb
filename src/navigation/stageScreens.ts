import type { ComponentType } from 'react';

import { TabNavigator } from './TabNavigator';
import type { ScreenName, ScreenProps } from './types';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen';
import { SecurityScreen } from '../screens/account/SecurityScreen';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChangesScreen } from '../screens/changes/ChangesScreen';
import { EditDocumentScreen } from '../screens/compose/EditDocumentScreen';
import { NewDocumentScreen } from '../screens/compose/NewDocumentScreen';
import { DocumentScreen } from '../screens/document/DocumentScreen';
import { ShareScreen } from '../screens/document/ShareScreen';
import { CheckCopyScreen, CheckFileScreen } from '../screens/exports/CheckFileScreen';
import { FilingScreen } from '../screens/filing/FilingScreen';
import { FolderScreen } from '../screens/folders/FolderScreen';
import { AboutScreen } from '../screens/info/AboutScreen';
import { HelpScreen } from '../screens/info/HelpScreen';
import { PrivacyScreen } from '../screens/info/PrivacyScreen';
import { PlacementScreen } from '../screens/marks/PlacementScreen';
import { RouteEditorScreen } from '../screens/route/RouteEditorScreen';
import { LazyScannerScreen } from '../screens/scanner/LazyScannerScreen';
import { DevicesScreen } from '../screens/signing/DevicesScreen';
import { VerifyScreen } from '../screens/verify/VerifyScreen';
import { FileScreen } from '../screens/viewer/FileScreen';
import { DocumentLinkScreen } from '../screens/workspaces/DocumentLinkScreen';
import { MembersScreen } from '../screens/workspaces/MembersScreen';
import { WorkspacesScreen } from '../screens/workspaces/WorkspacesScreen';

export type Stage = 'signedOut' | 'newUser' | 'noWorkspace' | 'inWorkspace';
type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

const COMMON_SCREENS: Screens = {
  SignInLink: SignInLinkScreen,
  CheckCopy: CheckCopyScreen,
  Help: HelpScreen,
  About: AboutScreen,
  Privacy: PrivacyScreen,
};

/** The screens that exist at each stage of a session. The first one is where the stage starts. */
const STAGE_SCREENS: Record<Stage, Screens> = {
  signedOut: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    ...COMMON_SCREENS,
  },
  newUser: { ProfileSetup: ProfileSetupScreen, ...COMMON_SCREENS },
  noWorkspace: {
    Workspaces: WorkspacesScreen,
    DocumentLink: DocumentLinkScreen,
    Profile: ProfileScreen,
    Devices: DevicesScreen,
    Security: SecurityScreen,
    ...COMMON_SCREENS,
  },
  inWorkspace: {
    Tabs: TabNavigator,
    Workspaces: WorkspacesScreen,
    DocumentLink: DocumentLinkScreen,
    Document: DocumentScreen,
    File: FileScreen,
    Verify: VerifyScreen,
    CheckFile: CheckFileScreen,
    Profile: ProfileScreen,
    Devices: DevicesScreen,
    Security: SecurityScreen,
    ...COMMON_SCREENS,
  },
};

/** The screens of a workspace that a guest does not have. */
const MEMBER_SCREENS: Screens = {
  Folder: FolderScreen,
  NewDocument: NewDocumentScreen,
  EditDocument: EditDocumentScreen,
  Scanner: LazyScannerScreen,
  RouteEditor: RouteEditorScreen,
  Placement: PlacementScreen,
  Changes: ChangesScreen,
  Share: ShareScreen,
  Filing: FilingScreen,
  Members: MembersScreen,
};

export function getStageScreens(stage: Stage, isGuest: boolean): Screens {
  return { ...STAGE_SCREENS[stage], ...(stage === 'inWorkspace' && !isGuest && MEMBER_SCREENS) };
}
