import path from 'node:path';

import { build } from 'esbuild';
import { beforeAll, expect, it } from 'vitest';

import { resolveFromRoot } from './paths';
import { prepareServerBundle } from './serverBundle';
import { runPdfTask } from '../functions/src/pdf/runPdfTask';
import { createExportSource } from '../tests/support/exportSource';
import { createPdf } from '../tests/support/pdfs';

const directory = resolveFromRoot('.cache/server-bundle-test');
const parts = { pdfProcessEntry: { modulePath: path.join(directory, 'pdfProcess.js') } };
const original = await createPdf();

beforeAll(async () => {
  await build(await prepareServerBundle('functions/src/production/index.ts', directory));
});

it('the bundled PDF process inspects a file', async () => {
  expect(await runPdfTask(parts, 'inspect', original)).toMatchObject({ pageCount: 1 });
});

it('the bundled PDF process builds a signed copy', async () => {
  const source = createExportSource(original);
  const { sealedFile } = await runPdfTask(parts, 'export', 'signed-copy', source);
  expect(Buffer.from(sealedFile.bytes).includes('/ByteRange', original.length)).toBe(true);
});

it('the bundled PDF process extracts text', async () => {
  const { pageTexts } = await runPdfTask(parts, 'extractText', original);
  expect(pageTexts).toEqual(['Test document, page 1']);
});

it('the bundled PDF process compares text', async () => {
  const edited = await createPdf({ text: 'Edited document' });
  expect(await runPdfTask(parts, 'compareText', original, edited)).toMatchObject({
    changeCount: 1,
  });
});
