import { expect, it, vi } from 'vitest';

import { needsCropping } from './scanPage';
import { createScanStore } from './scanStore';
import { LIMITS } from '../../core/limits';
import { WHOLE_PHOTO } from '../../core/scan/geometry';
import { yieldToEvents } from '../utils/yieldToEvents';

/** A scan over an in-memory set of files, whose photos are blank. */
function createScan() {
  const files = new Set<string>();
  const load = { current: 0, peak: 0 };
  let fileCount = 0;

  function createFile(name = `file-${fileCount++}`): string {
    files.add(name);
    return name;
  }

  async function decodeFile(uri: string): Promise<void> {
    load.peak = Math.max(load.peak, ++load.current);
    await yieldToEvents();
    load.current--;
    if (!files.has(uri)) throw new Error(`No file at ${uri}`);
  }

  const tools = {
    importPhoto: vi.fn(async (uri: string) => {
      await decodeFile(uri);
      const sample = { width: 3, height: 4, data: new Uint8Array(48) };
      return { uri, width: 30, height: 40, previewUri: createFile(), sample };
    }),
    renderPage: vi.fn(async ({ uri }: { uri: string }) => {
      await decodeFile(uri);
      return { uri: createFile(), thumbnailUri: createFile() };
    }),
    deleteImage: (uri: string) => files.delete(uri),
  };
  const { getState } = createScanStore(tools, vi.fn());
  const addPhotos = (...names: string[]) => getState().addPhotos(names.map(createFile));
  const listPhotos = () => getState().pages.map(({ sourceUri }) => sourceUri);
  const getPageId = (index: number) => getState().pages[index].id;
  return { files, load, tools, getState, createFile, addPhotos, listPhotos, getPageId };
}

it('accepts a photo while the previous one is processing', () => {
  const { addPhotos, getState } = createScan();
  addPhotos('first');
  addPhotos('second');
  expect(getState().pages.map(({ status }) => status)).toEqual(['processing', 'processing']);
});

it('decodes one photo at a time', async () => {
  const { addPhotos, getState, load } = createScan();
  addPhotos('first', 'second', 'third');
  const pages = await getState().finishProcessing();
  expect(pages.map(({ status }) => status)).toEqual(['ready', 'ready', 'ready']);
  expect(load.peak).toBe(1);
});

it('refuses the photo past the page limit and keeps the others', () => {
  const { addPhotos, listPhotos } = createScan();
  const names = Array.from({ length: LIMITS.scanPages }, (_, index) => `photo-${index}`);
  expect(addPhotos(...names)).toBe(true);
  expect(addPhotos('extra')).toBe(false);
  expect(listPhotos()).toEqual(names);
});

it('flags a photo without a detected page until the user sets its corners', async () => {
  const { addPhotos, getState, getPageId } = createScan();
  addPhotos('blank');
  expect((await getState().finishProcessing()).map(needsCropping)).toEqual([true]);
  getState().editPage(getPageId(0), { corners: WHOLE_PHOTO });
  expect(getState().pages.map(needsCropping)).toEqual([false]);
});

it('renders an edit that was made during processing', async () => {
  const { addPhotos, getState, getPageId, tools } = createScan();
  addPhotos('portrait');
  await Promise.resolve();
  expect(tools.importPhoto).toHaveBeenCalled();
  getState().editPage(getPageId(0), { quarterTurns: 1 });
  const [{ image }] = await getState().finishProcessing();
  expect(image.layout.sheet.width).toBeGreaterThan(image.layout.sheet.height);
});

it('puts a retaken page at the same index', () => {
  const { addPhotos, createFile, getState, getPageId, listPhotos } = createScan();
  addPhotos('first', 'blurred', 'third');
  getState().replacePhoto(getPageId(1), createFile('sharp'));
  expect(listPhotos()).toEqual(['first', 'sharp', 'third']);
});

it('processes the pages after one that cannot be read', async () => {
  const { addPhotos, files, getState } = createScan();
  addPhotos('missing', 'second');
  files.delete('missing');
  const pages = await getState().finishProcessing();
  expect(pages.map(({ status }) => status)).toEqual(['failed', 'ready']);
});

it("deletes the camera's file only once the page refers to its imported copy", async () => {
  const { addPhotos, createFile, files, getState, tools } = createScan();
  const photo = await tools.importPhoto(createFile('imported'));
  tools.importPhoto.mockResolvedValue(photo);
  let hadSourceDuringRender = false;
  tools.renderPage.mockImplementation(async () => {
    hadSourceDuringRender = files.has('shot');
    return { uri: createFile(), thumbnailUri: createFile() };
  });
  addPhotos('shot');
  await getState().finishProcessing();
  expect([hadSourceDuringRender, files.has('shot')]).toEqual([true, false]);
});

it('leaves no file behind, including those of a page in progress', async () => {
  const { addPhotos, files, getState, getPageId } = createScan();
  addPhotos('edited');
  await getState().finishProcessing();
  getState().editPage(getPageId(0), { filter: 'document' });
  await getState().finishProcessing();
  addPhotos('in-progress', 'queued');
  await Promise.resolve();
  getState().deleteAllPages();
  await getState().finishProcessing();
  expect([...files]).toEqual([]);
});
