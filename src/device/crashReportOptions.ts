import type { Config, Event } from '@bugsnag/browser';

/** A machine-readable code such as `not_found` or `auth/internal-error`. */
const ERROR_CODE_PATTERN = /^[a-z]+([/_-][a-z]+)*$/i;
const SCRIPT_PATH_PATTERN = /\.(m?js|(js)?bundle|hbc)$/;

/** Keeps an error's class, code and stack frames. Any free text could quote a document, so all of it is removed. */
function scrubEvent(event: Event): void {
  const code = (event.originalError as { code?: unknown } | undefined)?.code;
  for (const error of event.errors) {
    error.errorMessage =
      typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : '[removed]';
    // A line of a multi-line message can be parsed as a frame.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => lineNumber !== undefined && SCRIPT_PATH_PATTERN.test(file),
    );
  }
  event.context = undefined;
  event.request = {};
  event.breadcrumbs = [];
  event.setUser();
  // Bugsnag's own id for the device would link its reports to each other, even after a reinstall.
  delete event.device.id;

  // Plugins attach the thrown value as metadata, and only the serialized event lists the sections.
  const { metaData = {} } = JSON.parse(JSON.stringify(event)) as { metaData?: object };
  for (const section of Object.keys(metaData)) event.clearMetadata(section);
}

export type CrashReportTarget = Pick<Config, 'apiKey' | 'endpoints'>;

export function createCrashReportOptions(target: CrashReportTarget) {
  return {
    ...target,
    onError: scrubEvent,
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
    logger: null,
  };
}
