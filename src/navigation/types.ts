import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DocumentKind } from '../../core/schemas/document';
import type { InboxView } from '../screens/inbox/inboxView';
import type { SearchParams } from '../screens/search/searchParams';

export type TabParams = {
  Inbox: InboxView | undefined;
  /** `folderId` is the folder that a wide window shows beside the tree. */
  Folders: { folderId?: string } | undefined;
  Search: SearchParams | undefined;
  Notices: { filter?: 'all' | 'unread' } | undefined;
  Account: undefined;
};

type DocumentParams = { documentId: string };

/** With `documentId` the scan replaces that document's file; otherwise it becomes a new draft. */
export interface ScanTarget {
  documentId?: string;
  folderId?: string;
  title?: string;
  kind?: DocumentKind;
  counterparty?: string;
  isConfidential?: boolean;
}

export type RootParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignInLink: undefined;
  ProfileSetup: undefined;
  Workspaces: undefined;
  DocumentLink: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Folder: { folderId: string };
  /** `draftId` is set while the screen shows that draft's route. */
  NewDocument: { folderId?: string; draftId?: string } | undefined;
  EditDocument: DocumentParams;
  /** `scanId` continues a stored scan. */
  Scanner: (ScanTarget & { scanId?: string }) | undefined;
  RouteEditor: DocumentParams;
  Placement: DocumentParams;
  /** `fileId` and `sha256` come from a list's row, and stay out of the URL. */
  Document: DocumentParams & { fileId?: string; sha256?: string };
  File: DocumentParams & { round?: number; page?: number };
  /** `round` is the earlier round to compare with; by default the one before the current. */
  Changes: DocumentParams & { round?: number };
  Verify: DocumentParams;
  Share: DocumentParams;
  Filing: DocumentParams;
  CheckFile: undefined;
  CheckCopy: undefined;
  Profile: undefined;
  Members: undefined;
  Devices: undefined;
  Security: undefined;
  Help: undefined;
  About: undefined;
  Privacy: undefined;
};

export type ScreenName = keyof RootParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootParams, Name>;
