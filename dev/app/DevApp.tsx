import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { getAppAddresses } from './appAddresses';
import { LANGUAGE_EVENT } from './languageEvent';
import { localPushGateway } from './localPushGateway';
import { PushBanner } from './PushBanner';
import { signInFromUrl } from './testLogin';
import { TestLoginPanel } from './TestLoginPanel';
import { waitWhileServerIs } from './waitForServer';
import type { Language } from '../../core/schemas/fields';
import { App } from '../../src/App';
import { initializeBackend } from '../../src/services/backend';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import type { AppParts } from '../../src/types/appParts';
import { HOST, PROJECT_ID } from '../addresses';

const isBrowser = Platform.OS === 'web';

function DevOverlay() {
  return (
    <>
      <TestLoginPanel />
      <PushBanner />
    </>
  );
}

async function createDevAppParts(): Promise<AppParts> {
  const { authPersistence, createDevice } = await (Platform.OS === 'web'
    ? import('../../src/device/browser')
    : import('../../src/device/phone'));

  const { portOffset, ports, appUrl, authUrl, functionsUrl } = getAppAddresses();
  await waitWhileServerIs('starting');

  const { auth, db } = initializeBackend(
    { projectId: PROJECT_ID, databaseId: '(default)', apiKey: 'demo', functionsUrl, appUrl },
    authPersistence,
  );
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(db, HOST, ports.firestore);
  if (isBrowser) {
    await signInFromUrl();
    window.addEventListener(LANGUAGE_EVENT, (event) =>
      usePreferencesStore.setState({ language: (event as CustomEvent<Language>).detail }),
    );
  }

  // A banner that arrives at a random moment would repeat a title under a test or in a screenshot.
  const isBrowserTest = isBrowser && navigator.webdriver && portOffset !== 0;
  return {
    device: createDevice(),
    crashReporter: { reportError: console.error },
    pushGateway: localPushGateway,
    Overlay: isBrowserTest ? TestLoginPanel : DevOverlay,
  };
}

const partsPromise = createDevAppParts();

export function DevApp() {
  const [parts, setParts] = useState<AppParts>();
  useEffect(() => void partsPromise.then(setParts), []);
  return parts ? <App parts={parts} /> : null;
}
