import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

import { findSensitiveValues, SENSITIVE_VALUES } from '../support/sensitiveValues';

test('a crash report from a browser holds no document or personal data', async ({
  page,
  baseURL,
}) => {
  const reports: string[] = [];
  const { outputFiles } = await build({
    entryPoints: ['src/device/browser/crashReporter.ts'],
    bundle: true,
    write: false,
    globalName: 'reporterModule',
  });
  await page.route('/documents/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: `<button>${SENSITIVE_VALUES.title}</button>` }),
  );
  await page.route('/reports', (route) => {
    reports.push(route.request().postData());
    return route.fulfill();
  });
  await page.goto(`/documents/1?email=${SENSITIVE_VALUES.email}`);
  await page.addScriptTag({ content: outputFiles[0].text });

  await page.evaluate(
    ([endpoint, values]) => {
      const reporter = window.reporterModule.startCrashReporter({
        apiKey: '0'.repeat(32),
        endpoints: { notify: endpoint, sessions: endpoint },
      });
      const message = Object.values(values).join('\n');
      document.querySelector('button').click();
      console.log(message);
      reporter.reportError(Object.assign(new TypeError(message, { cause: values }), values));
      reporter.reportError(values);
      void Promise.reject(values);
      setTimeout(() => {
        throw new RangeError(message);
      });
    },
    [`${baseURL}/reports`, SENSITIVE_VALUES],
  );

  await expect.poll(() => reports.length).toBe(4);
  expect(reports.join()).toContain('"errorClass":"RangeError"');
  expect(findSensitiveValues(reports.join())).toEqual([]);
});
