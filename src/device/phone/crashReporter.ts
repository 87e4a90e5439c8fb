import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../../types/appParts';
import { type CrashReportTarget, createCrashReportOptions } from '../crashReportOptions';

export function startCrashReporter(target: CrashReportTarget): CrashReporter {
  const client = Bugsnag.start(createCrashReportOptions(target));
  return { reportError: (error) => client.notify(error as Error) };
}
