import type { Page } from '@playwright/test';

/**
 * Fills the returned list with one sample before each export that the page requests: the bytes of
 * array buffers and object URLs that survive a garbage collection, beyond those held now.
 */
export async function sampleBytesBeforeExports(page: Page): Promise<number[]> {
  const blobSizes = await page.evaluateHandle(() => {
    const sizes = new Map<string, number>();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      sizes.set(url, (blob as Blob).size);
      return url;
    };
    URL.revokeObjectURL = (url) => {
      sizes.delete(url);
      revokeObjectURL(url);
    };
    return sizes;
  });
  const session = await page.context().newCDPSession(page);

  async function measureRetainedBytes(): Promise<number> {
    await session.send('HeapProfiler.collectGarbage');
    const { backingStorageSize } = await session.send('Runtime.getHeapUsage');
    const sizes = await blobSizes.evaluate((map) => [...map.values()]);
    return sizes.reduce((sum, size) => sum + size, backingStorageSize);
  }

  const baseline = await measureRetainedBytes();
  const samples: number[] = [];
  await page.route('**/getExportUrl', async (route) => {
    if (route.request().method() === 'POST')
      samples.push((await measureRetainedBytes()) - baseline);
    await route.fallback();
  });
  return samples;
}
