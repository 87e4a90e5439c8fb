import { captureScreen } from './captureScreen';
import { createDemoCopy } from './demoCopy';
import { abortUploads } from '../e2e/support/connection';
import { getButton } from '../e2e/support/documents';
import { scanPages, test } from '../e2e/support/scanner';

test('the scanner', async ({ openApp }) => {
  const options = (await createDemoCopy()).getOpenOptions('accountant', '/scan');
  const deniedPage = await openApp({
    ...options,
    preparePage: (page) => page.context().grantPermissions([]),
  });
  await deniedPage.getByText('Camera access is off').waitFor();
  await captureScreen(deniedPage, 'scanner-denied');

  const page = await openApp({ ...options, permissions: ['camera'] });
  await scanPages(page, 3);
  await getButton(page, 'Edit page 3').waitFor();
  await captureScreen(page, 'scanner');

  await getButton(page, 'Edit page 2').click();
  await captureScreen(page, 'scanner-review');

  await getButton(page, 'Crop').click();
  await captureScreen(page, 'scanner-crop');

  await getButton(page, 'Back').click();
  await abortUploads(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'scanner-failed');
});
