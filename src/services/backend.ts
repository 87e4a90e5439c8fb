import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
} from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import pTimeout from 'p-timeout';

import { configureReachability } from './reachability';
import { SECOND_MS } from '../../core/durations';

const ID_TOKEN_TIMEOUT_MS = 20 * SECOND_MS;

export interface BackendSettings {
  projectId: string;
  databaseId: string;
  apiKey: string;
  /** The base URL of the Cloud Functions. */
  functionsUrl: string;
  /** The browser app's origin, for links to documents. */
  appUrl: string;
}

interface Backend {
  settings: BackendSettings;
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

let backend: Backend | undefined;

/** An entry point calls this once, before it renders the app. */
export function initializeBackend(
  settings: BackendSettings,
  authPersistence: Persistence,
): Backend {
  configureReachability(settings.functionsUrl);
  const app = initializeApp({ projectId: settings.projectId, apiKey: settings.apiKey });
  // Firestore logs each lost connection as an error. The app has a banner for that.
  setLogLevel('silent');
  // Records leave memory with their last listener, so none outlives a sign-out.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  backend = {
    settings,
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: initializeFirestore(app, { localCache }, settings.databaseId),
    functions: getFunctions(app),
  };
  return backend;
}

export function getBackend(): Backend {
  if (!backend) throw new Error('initializeBackend has not been called');
  return backend;
}

/** Call this before a request: the SDK's timeouts leave out a token refresh, which can hang for a minute. */
export async function waitForIdToken(): Promise<void> {
  const { auth } = getBackend();
  const idToken = auth.authStateReady().then(() => auth.currentUser?.getIdToken());
  await pTimeout(idToken, { milliseconds: ID_TOKEN_TIMEOUT_MS });
}
