import {
  endAt,
  limit,
  onSnapshot,
  query,
  type QueryDocumentSnapshot,
  snapshotEqual,
  startAfter,
} from 'firebase/firestore';

import { type Observer, toClientQuery, toRecordError } from './recordService';
import type { CollectionName, RecordOf } from '../../core/collections';
import { AppError } from '../../core/errors';
import { upgradeRecord } from '../../core/format/upgradeRecord';
import type { QuerySpec } from '../../core/queries/querySpec';

export interface ListSnapshot<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Each page is twice the size of the one before, up to this multiple, so a long list needs few listeners. */
const MAX_PAGE_GROWTH = 8;

interface Page<Item> {
  size: number;
  startCursor?: QueryDocumentSnapshot;
  /** Set once a next page starts after this record. */
  endCursor?: QueryDocumentSnapshot;
  lastSnapshot?: QueryDocumentSnapshot;
  /** Unchanged records keep their identity, also under a new listener, so a change renders one row. */
  recordsById: Map<string, { snapshot: QueryDocumentSnapshot; item: Item }>;
  /** Undefined until the server has answered. */
  items?: Item[];
  unsubscribe?: () => void;
}

function storeRecord<Name extends CollectionName>(
  collection: Name,
  { recordsById }: Page<RecordOf<Name>>,
  snapshot: QueryDocumentSnapshot,
): void {
  const stored = recordsById.get(snapshot.id);
  if (!stored || !snapshotEqual(stored.snapshot, snapshot))
    recordsById.set(snapshot.id, { snapshot, item: upgradeRecord(collection, snapshot.data()) });
}

function hasEndMoved({ endCursor, lastSnapshot }: Page<unknown>): boolean {
  if (!endCursor) return false;
  return !lastSnapshot || !snapshotEqual(lastSnapshot, endCursor);
}

/**
 * A live list with one listener per page. A page starts with a limit. If a change then moves its
 * end, it listens up to the start of the next page instead, so no record falls between the two.
 */
export function subscribeToList<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  pageSize: number,
  { onData, onError }: Observer<ListSnapshot<RecordOf<Name>>>,
) {
  type Item = RecordOf<Name>;
  const pages: Page<Item>[] = [];

  function publishItems(): void {
    // A record that moves to another page is briefly in both.
    const itemsById = new Map(
      pages.flatMap((page) => page.items ?? []).map((item) => [item.id, item]),
    );
    const lastPage = pages.at(-1);
    onData({
      items: [...itemsById.values()],
      hasMore: !lastPage?.items || lastPage.items.length === lastPage.size,
    });
  }

  function listenToPage(page: Page<Item>, endCursor?: QueryDocumentSnapshot): void {
    const start = page.startCursor ? [startAfter(page.startCursor)] : [];
    const pageQuery = query(
      toClientQuery(spec),
      ...start,
      endCursor ? endAt(endCursor) : limit(page.size),
    );

    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const { doc } of snapshot.docChanges()) storeRecord(spec.collection, page, doc);
        if (snapshot.metadata.fromCache) {
          // Unreachable, a new query succeeds with no records and a running one repeats its last.
          // A new query that finds records in the cache has only not been answered yet.
          if (snapshot.empty || page.items)
            onError(
              new AppError(
                'connection_needed',
                `Snapshot of \`${spec.collection}\` has \`fromCache\` set`,
              ),
            );
          return;
        }
        page.lastSnapshot = snapshot.docs.at(-1);
        // Each new listener is billed for its whole page, so it starts only when it is needed.
        if (!endCursor && hasEndMoved(page)) return listenToPage(page, page.endCursor);
        page.items = snapshot.docs.flatMap(({ id }) => page.recordsById.get(id)?.item ?? []);
        publishItems();
      },
      (error) => onError(toRecordError(error)),
    );
  }

  function appendPage(startCursor?: QueryDocumentSnapshot): void {
    const size = pageSize * Math.min(2 ** pages.length, MAX_PAGE_GROWTH);
    const page: Page<Item> = { startCursor, size, recordsById: new Map() };
    pages.push(page);
    listenToPage(page);
  }

  appendPage();
  return {
    loadMore() {
      const lastPage = pages.at(-1);
      if (!lastPage || lastPage.items?.length !== lastPage.size) return;
      lastPage.endCursor = lastPage.lastSnapshot;
      appendPage(lastPage.endCursor);
    },
    unsubscribe() {
      for (const page of pages) page.unsubscribe?.();
    },
  };
}
