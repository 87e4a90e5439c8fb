// The Document screen's sheets, and all screens but the scanner and those at which a visit starts:
// Welcome, Inbox and the two links in mail.
export { AccountScreen } from '../screens/account/AccountScreen';
export { ProfileScreen } from '../screens/account/ProfileScreen';
export { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen';
export { SecurityScreen } from '../screens/account/SecurityScreen';
export { SignInScreen } from '../screens/auth/SignInScreen';
export { EditDocumentScreen } from '../screens/compose/EditDocumentScreen';
export { NewDocumentScreen } from '../screens/compose/NewDocumentScreen';
export { ActionSheets } from '../screens/document/actions/ActionSheets';
export { ShareScreen } from '../screens/document/ShareScreen';
export { CheckFileScreen } from '../screens/exports/CheckFileScreen';
export { FilingScreen } from '../screens/filing/FilingScreen';
export { FolderScreen } from '../screens/folders/FolderScreen';
export { FoldersScreen } from '../screens/folders/FoldersScreen';
export { AboutScreen } from '../screens/info/AboutScreen';
export { HelpScreen } from '../screens/info/HelpScreen';
export { PrivacyScreen } from '../screens/info/PrivacyScreen';
export { NoticesScreen } from '../screens/notices/NoticesScreen';
export { RouteEditorScreen } from '../screens/route/RouteEditorScreen';
export { SearchScreen } from '../screens/search/SearchScreen';
export { DevicesScreen } from '../screens/signing/DevicesScreen';
export { VerifyScreen } from '../screens/verify/VerifyScreen';
export { FileScreen } from '../screens/viewer/FileScreen';
export { MembersScreen } from '../screens/workspaces/MembersScreen';
export { WorkspacesScreen } from '../screens/workspaces/WorkspacesScreen';
