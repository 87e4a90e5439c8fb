import Bugsnag from '@bugsnag/browser';

import type { CrashReporter } from '../../types/appParts';
import { type CrashReportTarget, createCrashReportOptions } from '../crashReportOptions';

export function startCrashReporter(target: CrashReportTarget): CrashReporter {
  const client = Bugsnag.start({
    ...createCrashReportOptions(target),
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
  return { reportError: (error) => client.notify(error as Error) };
}
