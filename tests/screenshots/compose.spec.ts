import { captureScreen } from './captureScreen';
import { createDemoCopy } from './demoCopy';
import { createContractPdf } from '../../dev/demo/pdf/contractPdf';
import { LEASE } from '../../dev/demo/pdf/contractTexts';
import { abortUploads, disconnectPage } from '../e2e/support/connection';
import { buildRoute, getButton, getStepCard, pickPdf } from '../e2e/support/documents';
import { test } from '../e2e/support/fixtures';

test('New document, the route editor and Edit document', async ({ openApp }) => {
  const demo = await createDemoCopy();
  const page = await openApp(demo.getOpenOptions('accountant', '/new'));
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'new-document');

  const bytes = Buffer.from(await createContractPdf(LEASE));
  await pickPdf(page, { name: 'Warehouse lease renewal.pdf', bytes });
  await page.getByRole('textbox', { name: 'Counterparty' }).fill('Stonequay Estates');
  await abortUploads(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'new-document-failed');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await page.getByText('Reuse a route').waitFor();
  await captureScreen(page, 'route-empty');

  await buildRoute(page, [
    { participants: [['coordinator', 'Omar Haddad']] },
    {
      isParallel: true,
      participants: [
        ['signer', 'Irina Volkova'],
        ['signer', 'Daniel Moreau'],
      ],
    },
  ]);
  await page.getByRole('button', { name: 'Add a deadline' }).click();
  await getButton(page, 'Remove the deadline').waitFor();
  await getStepCard(page, 1).scrollIntoViewIfNeeded();
  await captureScreen(page, 'route');

  await page.getByRole('button', { name: 'Irina Volkova' }).click();
  await captureScreen(page, 'route-participant');
  await getButton(page, 'Replace person').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Omar Haddad' }).waitFor();
  await captureScreen(page, 'route-replace-person');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit document').click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'edit-document');

  await page.goBack();
  await page.route('**/saveRoutePlan', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Add step').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'route-unsaved');

  const saveReply = page.waitForResponse('**/saveRoutePlan');
  await getButton(page, 'Retry').click();
  await saveReply;
  await getButton(page, 'Send').click();
  await disconnectPage(page);
  await captureScreen(page, 'route-invalid-offline');
});
