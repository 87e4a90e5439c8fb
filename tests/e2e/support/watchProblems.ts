import type { BrowserContext } from '@playwright/test';

import { HOST } from '../../../dev/addresses';

/** Chromium itself logs each refused or failed request. The app reports those on screen. */
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;
/** The Firestore SDK requests this image after it loses its connection, and the CSP blocks it. */
const FIRESTORE_PROBE_PATH = '/images/cleardot.gif';
/** react-native-web logs these for Paper's components. A phone does not. */
const PAPER_WARNINGS = [
  'Animated: `useNativeDriver` is not supported',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
];

/** Reports each uncaught error, console error or warning, and request to an outside host. */
export function watchProblems(context: BrowserContext, onProblem: (problem: string) => void): void {
  context.on('weberror', (webError) => onProblem(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const text = message.text();
    const isExpected =
      BROWSER_NETWORK_MESSAGE.test(text) ||
      text.includes(FIRESTORE_PROBE_PATH) ||
      PAPER_WARNINGS.some((warning) => text.startsWith(warning));
    if (isProblem && !isExpected) onProblem(text);
  });
  context.on('request', (request) => {
    const { protocol, hostname, pathname } = new URL(request.url());
    const isExternal = protocol.startsWith('http') && ![HOST, 'localhost'].includes(hostname);
    if (isExternal && pathname !== FIRESTORE_PROBE_PATH) onProblem(`Request to ${hostname}`);
  });
}
