import { httpsCallableFromURL } from 'firebase/functions';

import { waitWhileServerIs } from './waitForServer';
import { signInWithToken } from '../../src/services/authService';
import { getBackend } from '../../src/services/backend';
import { selectWorkspace } from '../../src/stores/preferencesStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import type { DevProfile } from '../server/createDevFunctions';

export async function signInAsTestUser(profile: DevProfile): Promise<void> {
  // The seed creates the demo's users, and would fail if one of them already existed.
  await waitWhileServerIs('seeding');
  const { functions, settings } = getBackend();
  const requestToken = httpsCallableFromURL<DevProfile, { token: string }>(
    functions,
    `${settings.functionsUrl}/devSignIn`,
  );
  await signInWithToken((await requestToken(profile)).data.token);
}

/** Lets a browser test start signed in, at any path followed by `#testToken=…&workspaceId=…`. */
export async function signInFromUrl(): Promise<void> {
  const parameters = new URLSearchParams(location.hash.slice(1));
  const token = parameters.get('testToken');
  if (!token) return;
  history.replaceState(null, '', location.pathname + location.search);
  // The stored session may be another test user's.
  useSessionStore.setState({ userId: null });
  await signInWithToken(token);
  selectWorkspace(parameters.get('workspaceId'));
}
