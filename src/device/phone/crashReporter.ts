import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../../types/appParts';
import { createCrashReportOptions } from '../crashReportOptions';

export function startCrashReporter(apiKey: string): CrashReporter {
  const client = Bugsnag.start(createCrashReportOptions(apiKey));
  return { reportError: (error) => client.notify(error as Error) };
}
