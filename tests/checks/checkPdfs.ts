import assert from 'node:assert/strict';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findPageDifference, renderWithPoppler } from './comparePages';
import { readManifest } from './manifest';
import type { CallFailure } from '../../dev/client/postCallable';
import { getStackAddresses } from '../../dev/stack/environment';
import { requireProgram } from '../../dev/stack/prerequisites';
import { runCommand } from '../../dev/stack/runCommand';
import { resolveFromRoot } from '../../scripts/paths';
import { getSignedInPath } from '../e2e/support/fixtures';
import { goToPage, readPageImage, waitForDrawnPage } from '../e2e/support/viewer';
import { getChromiumLaunchOptions } from '../support/chromium';
import { createTeam, type Team } from '../support/team';
import { ensureStack, selectTestPorts, serveDevApp } from '../support/testStack';

const USAGE =
  'Usage: npm run check:pdfs -- <directory with a manifest.tsv of file, expect and pages>';
const OUTPUT_DIRECTORY = resolveFromRoot('test-results/pdfs');
const VERDICTS_BY_CODE: Record<string, string> = {
  not_a_pdf: 'refuse-not-pdf',
  pdf_password: 'refuse-password',
  pdf_damaged: 'refuse-damaged',
  pdf_dynamic_form: 'refuse-dynamic-form',
  pdf_too_many_pages: 'refuse-too-many-pages',
  file_too_large: 'refuse-too-large',
};

/** Throws unless the viewer draws the page as pdftoppm does. Both images of a mismatch are saved. */
async function checkPage(page: Page, filePath: string, pageNumber: number): Promise<void> {
  const [actual, expected] = await Promise.all([
    (pageNumber === 1 ? waitForDrawnPage(page) : goToPage(page, pageNumber)).then(readPageImage),
    renderWithPoppler(filePath, pageNumber),
  ]);
  const difference = await findPageDifference(actual, expected);
  if (!difference) return;

  const imagePrefix = path.join(OUTPUT_DIRECTORY, `${path.basename(filePath)}-${pageNumber}`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${imagePrefix}-actual.png`, actual);
  await writeFile(`${imagePrefix}-expected.png`, expected);
  throw new Error(`page ${pageNumber}: ${difference}; see ${imagePrefix}-*.png`);
}

async function checkFile(
  team: Team,
  page: Page,
  filePath: string,
  row: { expect: string; pages: string },
) {
  const bytes = await readFile(filePath);
  const { documentId, verdict } = await team
    .createDraft({ bytes, fileName: path.basename(filePath) })
    .then(
      (id) => ({ documentId: id, verdict: 'accept' }),
      ({ code = '', message }: CallFailure) => ({
        documentId: null,
        verdict: VERDICTS_BY_CODE[code] ?? message,
      }),
    );
  assert(verdict === row.expect, `verdict ${verdict}, expected ${row.expect}`);
  if (!documentId) return;

  const pageCount = (await team.readState(documentId)).file?.pageCount;
  assert(pageCount === Number(row.pages), `pageCount ${pageCount}, expected ${row.pages}`);
  assert(
    bytes.equals(await team.owner.downloadFile(documentId)),
    'the download differs from the upload',
  );

  await page.goto(`/documents/${documentId}/file`);
  for (const pageNumber of new Set([1, Math.ceil(pageCount / 2), pageCount]))
    await checkPage(page, filePath, pageNumber);
}

runCommand(async (registerCleanup) => {
  const [directoryArgument] = process.argv.slice(2);
  assert(directoryArgument, USAGE);
  const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  const rows = await readManifest(directory, ['file', 'expect', 'pages']);
  requireProgram('pdftoppm, from Poppler,', ['pdftoppm']);

  selectTestPorts();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  registerCleanup(() => browser.close());
  await Promise.all([ensureStack(registerCleanup), serveDevApp(registerCleanup)]);
  const team = await createTeam();
  const page = await browser.newPage({
    baseURL: getStackAddresses().appUrl,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 3,
    locale: 'en-GB',
  });
  await page.goto(getSignedInPath(team.owner, team.workspaceId, '/'));
  await page.getByRole('tab', { name: 'Inbox' }).waitFor();

  let passedCount = 0;
  for (const row of rows) {
    try {
      await checkFile(team, page, path.join(directory, row.file), row);
      passedCount++;
      console.log(`ok    ${row.file} (${row.expect})`);
    } catch (error) {
      console.log(`FAIL  ${row.file}: ${(error as Error).message}`);
    }
  }
  console.log(`\n${passedCount} of ${rows.length}`);
  if (passedCount < rows.length) process.exitCode = 1;
});
