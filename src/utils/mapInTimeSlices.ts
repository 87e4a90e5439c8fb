import { yieldToEvents } from './yieldToEvents';

const TIME_SLICE_MS = 30;

interface TimeSliceOptions {
  signal: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

/** Maps `items` with a CPU-bound `transform`, and yields to the event loop between time slices. */
export async function mapInTimeSlices<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
  { signal, onProgress }: TimeSliceOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEndsAt = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    if (Date.now() >= sliceEndsAt) {
      onProgress?.(results.length);
      await yieldToEvents();
      if (signal.aborted) throw new Error('mapInTimeSlices was aborted through its signal');
      sliceEndsAt = Date.now() + TIME_SLICE_MS;
    }
    results.push(transform(item));
  }
  return results;
}
