import { chooseMenuAction, getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { createReview } from './support/review';
import { getDrawnPage } from './support/viewer';
import { addScannedPage, createContractWords, createTextPdf } from '../support/textPdfs';

/** Five pages, with `firstClause` on the second and `lastClause` on the last. */
function listContractWords(firstClause: string, lastClause: string): string[] {
  return [
    ...createContractWords(800, 'start'),
    ...firstClause.split(' '),
    ...createContractWords(1700, 'middle'),
    ...lastClause.split(' '),
    ...createContractWords(30, 'end'),
  ];
}

const ORIGINAL_WORDS = listContractWords(
  'A Penalty of 2% applies.',
  'The Pénalty is due in 30 days.',
);

async function createResentReview(original: Buffer, replacement: Buffer) {
  const review = await createReview({ bytes: original });
  const { team, coordinator, documentId, steps } = review;
  await coordinator.act(documentId, 'return', 'We agreed on 45 days');
  await team.owner.uploadFile(documentId, replacement);
  await team.owner.call('sendDocument', { documentId, steps });
  return review;
}

test('What changed lists the edits of a reflowed file, and a tap opens the page', async ({
  openApp,
}) => {
  const { coordinator, link } = await createResentReview(
    await createTextPdf(ORIGINAL_WORDS),
    await createTextPdf(listContractWords('', 'The Pénalty is due in 45 days.'), {
      linesPerPage: 30,
    }),
  );
  const page = await openApp({ user: coordinator, ...link });

  await page.getByRole('button', { name: 'the file has changed' }).click();
  await expect(page.getByRole('heading', { name: '2 changes since round 1' })).toBeVisible();
  await expect(page.getByText('Only the text is compared')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Page 2 of round 1.*removed: A Penalty of 2% applies/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Page 8.*\(removed: 30\) \(added: 45\)/ }).click();

  await expect(getDrawnPage(page, 8)).toContainText('Pénalty');
});

test('What changed names a page that it could not read', async ({ openApp }) => {
  const original = await createTextPdf(createContractWords(100, 'short'));
  const { coordinator, link } = await createResentReview(
    original,
    await addScannedPage({ original }),
  );
  const page = await openApp({ user: coordinator, ...link });

  await chooseMenuAction(page, 'What changed');

  await expect(
    page.getByRole('heading', { name: 'Some pages could not be compared' }),
  ).toBeVisible();
  await expect(page.getByText('Round 2: p. 2')).toBeVisible();
});

test('Find lists the matches with their pages, and goes to each', async ({ openApp }) => {
  const { coordinator, link } = await createReview({ bytes: await createTextPdf(ORIGINAL_WORDS) });
  const page = await openApp({ user: coordinator, ...link });

  await getButton(page, 'Find in the document').click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('penalty');
  await expect(page.getByText('2 matches')).toBeVisible();
  await page.getByRole('button', { name: /^Page 5.*Pénalty is due/ }).click();
  await expect(page.getByRole('button', { name: 'Page 5 of 5. Go to a page' })).toBeVisible();
  await expect(getDrawnPage(page, 5)).toBeInViewport();

  await getButton(page, 'Next match').click();
  await expect(page.getByText('Match 1 of 2')).toBeVisible();
  await expect(getDrawnPage(page, 2)).toBeInViewport();
});

test('Find says that a scan has no text', async ({ openApp }) => {
  const { coordinator, link } = await createReview({ bytes: await addScannedPage() });
  const page = await openApp({ user: coordinator, ...link });

  await getButton(page, 'Find in the document').click();

  await expect(page.getByRole('heading', { name: 'This file has no text' })).toBeVisible();
});
