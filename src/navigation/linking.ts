import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { RootParams, ScreenName, TabParams } from './types';
import { type LinkRecipient, parseLinkRecipient } from '../../core/links';
import { SIGN_IN_LINK_PATH } from '../../core/signIn';
import { getBackend } from '../services/backend';
import { usePreferencesStore } from '../stores/preferencesStore';
import { storeSignInLink, useSignInLinkStore } from '../stores/signInLinkStore';

const config: LinkingOptions<RootParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Welcome: 'welcome',
    SignIn: 'sign-in',
    SignInLink: SIGN_IN_LINK_PATH,
    ProfileSetup: 'setup',
    Workspaces: 'workspaces',
    DocumentLink: 'invitation',
    Tabs: {
      screens: {
        Inbox: '',
        Folders: 'folders',
        Search: 'search',
        Notices: 'notices',
        Account: 'account',
      },
    },
    Folder: 'folders/:folderId',
    NewDocument: 'new',
    Scanner: 'scan',
    Document: 'documents/:documentId',
    EditDocument: 'documents/:documentId/edit',
    RouteEditor: 'documents/:documentId/route',
    Placement: 'documents/:documentId/signatures',
    File: {
      path: 'documents/:documentId/file',
      parse: { round: Number, page: (text) => Number.parseInt(text, 10) || 1 },
    },
    Changes: { path: 'documents/:documentId/changes', parse: { round: Number } },
    Verify: 'documents/:documentId/verify',
    Share: 'documents/:documentId/share',
    Filing: 'documents/:documentId/filing',
    CheckFile: 'check',
    CheckCopy: 'check-copy',
    Profile: 'profile',
    Members: 'members',
    Devices: 'devices',
    Security: 'security',
    Help: 'help',
    About: 'about',
    Privacy: 'privacy',
  },
};

/** The tab that lies beneath a screen after a link or a reload. The default is the Inbox. */
const PARENT_TABS: Partial<Record<ScreenName, keyof TabParams>> = {
  Folder: 'Folders',
  CheckFile: 'Account',
  Profile: 'Account',
  Members: 'Account',
  Devices: 'Account',
  Security: 'Account',
  Help: 'Account',
  About: 'Account',
  Privacy: 'Account',
};

function addParentTab(state: ReturnType<typeof getStateFromPath>) {
  const topRoute = state?.routes.at(-1);
  const tab = topRoute && PARENT_TABS[topRoute.name as ScreenName];
  return tab ? { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, topRoute] } : state;
}

let hasReadLaunchUrl = false;

/** Android can mount the app again in a running process, with the link that started the new activity. */
export function resetLaunchUrl(): void {
  hasReadLaunchUrl = false;
}

/** The navigator remounts at each sign-in and sign-out, and a phone would give it the launch URL again. */
async function readLaunchUrlOnce(): Promise<string | null> {
  if (hasReadLaunchUrl) return null;
  hasReadLaunchUrl = true;
  // After Android has killed the app, `getInitialURL` gives the first link of its task, not the new one.
  return getLinkingURL();
}

/** A signed-in user sees the link's screen only for another account. `useOwnSignInLink` takes their own. */
function resolveSignInLink(path: string, signedInEmail: string | undefined) {
  // A phone passes the fragment with the path. A browser has stored it before the app starts.
  if (path.includes('#')) storeSignInLink(path);
  const { link } = useSignInLinkStore.getState();
  const needsScreen =
    signedInEmail === undefined || (link !== null && link.email !== signedInEmail);
  return needsScreen ? { routes: [{ name: 'SignInLink' }] } : undefined;
}

/** A link to a document is stored for later if it needs a sign-in or another workspace first. */
export function createLinking(
  signedInEmail: string | undefined,
  openWorkspaceId: string | undefined,
): LinkingOptions<RootParams> {
  function canOpenDocument(recipient: LinkRecipient | null): boolean {
    if (!recipient) return openWorkspaceId !== undefined;
    return recipient.workspaceId === openWorkspaceId && recipient.email === signedInEmail;
  }

  return {
    prefixes: [createURL('/'), getBackend().settings.appUrl],
    config,
    getInitialURL: readLaunchUrlOnce,
    getPathFromState(state, options) {
      // A reload then opens the draft's route, and not an empty form.
      const { draftId } = (findFocusedRoute(state)?.params ?? {}) as { draftId?: string };
      if (draftId) return `/documents/${draftId}/route`;
      // People copy a document's address, which must not name one version of its file.
      return getPathFromState(state, options).replace(/\?fileId=.*/, '');
    },
    getStateFromPath(path, options) {
      if (path.replace(/^\//, '').startsWith(SIGN_IN_LINK_PATH))
        return resolveSignInLink(path, signedInEmail);

      const documentId = /^\/?documents\/([\w-]+)/.exec(path)?.[1];
      // A phone passes a link's fragment with its path. A browser leaves it in the address bar.
      // On iOS, `getLinkingURL` keeps the first link of the process, which can be for another document.
      const url = getLinkingURL();
      const linkRecipient =
        parseLinkRecipient(path) ?? (url?.includes(path) ? parseLinkRecipient(url) : null);
      if (!documentId || canOpenDocument(linkRecipient))
        return addParentTab(getStateFromPath(path.replace(/#.*/, ''), options));
      // The first link is parsed during a render, in which a store must not be updated.
      queueMicrotask(() =>
        usePreferencesStore.setState({ pendingDocumentId: documentId, linkRecipient }),
      );
      return undefined;
    },
  };
}
