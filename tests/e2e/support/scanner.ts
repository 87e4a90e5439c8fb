import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { PDFDict, PDFDocument, PDFName, type PDFRawStream } from 'pdf-lib';

import { getButton } from './documents';
import { test as base, expect } from './fixtures';
import { getChromiumLaunchOptions } from '../../support/chromium';
import { createPhoto } from '../../support/photos';
import type { Team } from '../../support/team';

/**
 * Runs in a Chromium whose camera sees an A4 contract on a desk, and that optimizes the pixel loops.
 * It is the full browser, because the headless shell opens no camera.
 */
export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provideFixture, { project, workerIndex }) => {
      // A single JPEG is an MJPEG stream of one frame, which Chromium repeats.
      const videoPath = path.join(project.outputDir, `camera-${workerIndex}.mjpeg`);
      await mkdir(project.outputDir, { recursive: true });
      await writeFile(videoPath, (await createPhoto('dark-desk')).jpeg);
      await provideFixture({
        ...launchOptions,
        ...getChromiumLaunchOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      });
    },
    { scope: 'worker' },
  ],
});

/** Takes `pageCount` photos in a scanner that has no pages yet. */
export async function scanPages(page: Page, pageCount: number): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await getButton(page, 'Take photo').click();
    await expect(
      page.getByRole('button', { name: new RegExp(`page ${pageNumber}\\b`) }),
    ).toBeVisible();
  }
}

export async function addPhotos(page: Page, jpegs: Buffer[]): Promise<void> {
  const addButton = getButton(page, 'Add photos');
  await addButton.waitFor();
  // If the camera check fails, a wider button replaces this one, and a tap in progress is lost.
  await expect(page.getByRole('button', { name: 'Take photo', disabled: true })).toBeHidden();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), addButton.click()]);
  await chooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Resolves to the id of the document that opens after a scan is saved. */
export async function waitForSavedScan(page: Page): Promise<string> {
  await page.waitForURL(/\/documents\/[\w-]+$/);
  return path.basename(page.url());
}

/** Presses Done, and resolves to the stored PDF. */
export async function saveScan(page: Page, { owner }: Team): Promise<PDFDocument> {
  await getButton(page, 'Done').click();
  return PDFDocument.load(await owner.downloadFile(await waitForSavedScan(page)));
}

export function listPageJpegs(pdf: PDFDocument): Uint8Array[] {
  return pdf.getPages().map(({ node }) => {
    const [reference] = node.Resources()?.lookup(PDFName.of('XObject'), PDFDict).values() ?? [];
    return (pdf.context.lookup(reference) as PDFRawStream).contents;
  });
}

export { expect };
