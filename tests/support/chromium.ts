import { HOST } from '../../dev/addresses';
import { requireProgram } from '../../dev/stack/prerequisites';

export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      requireProgram('Chromium', ['chromium', 'chromium-browser', 'google-chrome']),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // No name resolves, so nothing that a page or the browser requests can leave loopback.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ...extraArguments,
    ],
  };
}
