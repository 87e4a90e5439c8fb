import { createStore } from 'zustand';

import { getCorners, listImageUris, type PageSource, type ScanPage } from './scanPage';
import { LIMITS } from '../../core/limits';
import { findPage, SAMPLE_SIDE } from '../../core/scan/findPage';
import { createRenderPlan, type PageEdits } from '../../core/scan/renderPlan';
import { DeviceError } from '../device/DeviceError';
import type { ScanTools } from '../device/scanTools';
import { yieldToEvents } from '../utils/yieldToEvents';

export interface Scan {
  pages: ScanPage[];
  /** The page that is open in the editor. It is processed ahead of the others. */
  selectedIndex: number;
  /** Returns false if the page limit left some of the photos out. */
  addPhotos(uris: string[], quarterTurns?: number): boolean;
  replacePhoto(pageId: number, uri: string, quarterTurns?: number): void;
  editPage(pageId: number, edits: Partial<PageEdits>): void;
  movePage(pageId: number, targetIndex: number): void;
  deletePage(pageId: number): void;
  selectPage(index: number): void;
  /** Tries failed pages once more, and resolves when no page is processing. */
  finishProcessing(): Promise<ScanPage[]>;
  deleteAllPages(): void;
}

/** The pages of one scan. Changes apply at once; the pixel work follows in a queue, one photo at a time. */
export function createScanStore(
  tools: Pick<ScanTools, 'importPhoto' | 'renderPage' | 'deleteImage'>,
  reportError: (error: unknown) => void,
  initialSources: PageSource[] = [],
) {
  let queue = Promise.resolve();
  let nextPageId = 1;

  return createStore<Scan>((set, get) => {
    const getPage = (pageId: number) => get().pages.find(({ id }) => id === pageId);

    function replacePage(pageId: number, replacement: ScanPage): void {
      set({ pages: get().pages.map((page) => (page.id === pageId ? replacement : page)) });
    }

    function deleteImages(page: ScanPage, keptUris: string[] = []): void {
      for (const uri of listImageUris(page)) if (!keptUris.includes(uri)) tools.deleteImage(uri);
    }

    async function importPhoto(uri: string) {
      const photo = await tools.importPhoto(uri, SAMPLE_SIDE);
      await yieldToEvents();
      return { ...photo, detectedCorners: findPage(photo.sample) };
    }

    async function processPage(page: ScanPage): Promise<ScanPage> {
      let { photo, image } = page;
      let status: ScanPage['status'] = 'ready';
      let error: DeviceError | undefined;
      try {
        photo ??= await importPhoto(page.sourceUri);
        await yieldToEvents();
        const plan = createRenderPlan(photo, {
          ...page.edits,
          corners: getCorners({ ...page, photo }),
        });
        image = { ...(await tools.renderPage(photo, plan)), layout: plan.layout };
      } catch (cause) {
        status = 'failed';
        if (cause instanceof DeviceError) error = cause;
        // A file that cannot be imported is bad input. A failure after that is a fault.
        if (photo) reportError(cause);
      }
      return { ...page, sourceUri: photo?.uri ?? page.sourceUri, photo, image, status, error };
    }

    async function processNextPage(): Promise<void> {
      const { pages, selectedIndex } = get();
      const page = [pages[selectedIndex], ...pages].find(
        (candidate) => candidate?.status === 'processing',
      );
      if (!page) return;
      const processed = await processPage(page);
      // Meanwhile the user may have deleted or edited the page.
      const edits = getPage(page.id)?.edits;
      if (!edits) return deleteImages(processed);
      replacePage(
        page.id,
        edits === page.edits ? processed : { ...processed, edits, status: 'processing' },
      );
      deleteImages(page, listImageUris(processed));
    }

    function enqueueTask(task: () => void | Promise<void>): void {
      queue = queue.then(task).catch(reportError);
    }

    function createPage(source: PageSource): ScanPage {
      enqueueTask(processNextPage);
      return { ...source, id: nextPageId++, status: 'processing', photo: null, image: null };
    }

    return {
      pages: initialSources.map(createPage),
      selectedIndex: 0,
      addPhotos(uris, quarterTurns = 0) {
        const { pages } = get();
        const freeCount = LIMITS.scanPages - pages.length;
        const edits = { quarterTurns, filter: pages.at(-1)?.edits.filter ?? 'color' };
        const newPages = uris
          .slice(0, freeCount)
          .map((sourceUri) => createPage({ sourceUri, edits }));
        set({ pages: [...pages, ...newPages] });
        for (const uri of uris.slice(freeCount)) tools.deleteImage(uri);
        return uris.length <= freeCount;
      },
      replacePhoto(pageId, uri, quarterTurns = 0) {
        const page = getPage(pageId);
        if (!page) return tools.deleteImage(uri);
        replacePage(
          pageId,
          createPage({ sourceUri: uri, edits: { quarterTurns, filter: page.edits.filter } }),
        );
        enqueueTask(() => deleteImages(page));
      },
      editPage(pageId, edits) {
        const page = getPage(pageId);
        if (!page) return;
        replacePage(pageId, { ...page, edits: { ...page.edits, ...edits }, status: 'processing' });
        enqueueTask(processNextPage);
      },
      movePage(pageId, targetIndex) {
        const page = getPage(pageId);
        if (!page) return;
        const pages = get().pages.filter((other) => other !== page);
        pages.splice(targetIndex, 0, page);
        set({ pages, selectedIndex: pages.indexOf(page) });
      },
      deletePage(pageId) {
        const page = getPage(pageId);
        if (!page) return;
        const pages = get().pages.filter((other) => other !== page);
        set({ pages, selectedIndex: Math.max(0, Math.min(get().selectedIndex, pages.length - 1)) });
        enqueueTask(() => deleteImages(page));
      },
      selectPage: (selectedIndex) => set({ selectedIndex }),
      async finishProcessing() {
        for (const { id, status } of get().pages) if (status === 'failed') get().editPage(id, {});
        await queue;
        return get().pages;
      },
      deleteAllPages() {
        for (const { id } of get().pages) get().deletePage(id);
      },
    };
  });
}
