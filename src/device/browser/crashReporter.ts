import Bugsnag from '@bugsnag/browser';

import type { CrashReporter } from '../../types/appParts';
import { createCrashReportOptions } from '../crashReportOptions';

export function startCrashReporter(apiKey: string): CrashReporter {
  const client = Bugsnag.start({
    ...createCrashReportOptions(apiKey),
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
  return { reportError: (error) => client.notify(error as Error) };
}
