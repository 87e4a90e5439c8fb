import { readFile } from 'node:fs/promises';

import { format } from 'date-fns';

import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

test('a government document is tracked from awaiting filing to accepted, with its receipt', async ({
  openApp,
}) => {
  const { owner, workspaceId, sendDocument } = await createTeam();
  const documentId = await sendDocument([createSequentialStep(['signer', owner])], {
    title: 'VAT return',
    kind: 'government',
  });
  await owner.act(documentId, 'sign');
  const receipt = {
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf({ text: 'Receipt' }),
  };
  const page = await openApp({
    user: owner,
    workspaceId,
    path: '/search',
    timezoneId: 'America/Los_Angeles',
  });
  const saveButton = page.getByRole('dialog').getByRole('button', { name: 'Save' });

  await page.getByRole('checkbox', { name: 'Awaiting filing' }).click();
  await expect(page.getByText('Found: 1')).toBeVisible();
  await getDocumentCard(page, 'VAT return').click();
  await page.getByRole('tab', { name: 'Route' }).click();
  await page.getByRole('button', { name: 'Awaiting filing' }).click();
  await expect(page.getByText('it does not submit one')).toBeVisible();

  await page.getByRole('button', { name: 'Record the filing' }).click();
  await page.getByLabel('Authority').fill('Tax Office No. 7');
  const today = new Date();
  await page.getByLabel('Date filed').fill(format(today, 'yyyy-MM-dd'));
  await page.getByLabel('Reference number').fill('A-17');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a PDF' }).click();
  await (await fileChooser).setFiles(receipt);
  await expect(page.getByText(receipt.name)).toBeVisible();
  await saveButton.click();
  await expect(page.getByText(format(today, 'd MMM yyyy'), { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Record the answer' }).click();
  await page.getByRole('radio', { name: 'Accepted' }).click();
  await saveButton.click();
  await expect(page.getByText('Nothing more to do').filter({ visible: true })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save the receipt' }).click();
  expect(await readFile(await (await download).path())).toEqual(receipt.buffer);
});
