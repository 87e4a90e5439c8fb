import NetInfo from '@react-native-community/netinfo';

import { startCrashReporter } from '../../src/device/phone/crashReporter';
import { findSensitiveValues, SENSITIVE_VALUES } from '../support/sensitiveValues';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Bugsnag's redelivery loop would otherwise keep the process alive.
jest.useFakeTimers();

let report: string;

beforeAll(async () => {
  const reportPromise = new Promise<string>((resolve) => {
    globalThis.fetch = async (_url, { body }) => {
      resolve(body);
      return { ok: true };
    };
  });
  const endpoint = 'http://127.0.0.1/reports';
  const reporter = startCrashReporter({
    apiKey: '0'.repeat(32),
    endpoints: { notify: endpoint, sessions: endpoint },
  });
  // The client holds reports back until its first network check has resolved.
  await NetInfo.fetch();

  reporter.reportError(
    new TypeError(Object.values(SENSITIVE_VALUES).join('\n'), { cause: SENSITIVE_VALUES }),
  );

  report = await reportPromise;
});

it('a crash report from a phone holds no document or personal data', () => {
  expect(report).toContain('"errorClass":"TypeError"');
  expect(findSensitiveValues(report)).toEqual([]);
});

it('a crash report holds no id of the device', () => {
  // @bugsnag/plugin-expo-device adds a stored id to each event, as the device's and as the user's.
  const [{ device, user }] = JSON.parse(report).events;
  expect([device.id, user.id]).toEqual([undefined, undefined]);
});
