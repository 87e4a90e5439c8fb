import {
  endAt,
  limit,
  onSnapshot,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';

import { type Observer, toClientQuery, toRecordError } from './recordService';
import type { CollectionName, RecordOf } from '../../core/collections';
import { AppError } from '../../core/errors';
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
  lastSnapshot?: QueryDocumentSnapshot;
  /** Undefined until the server has answered. */
  items?: Item[];
  unsubscribe?: () => void;
}

/**
 * A live list with one listener per page. Only the last page has a limit. `loadMore` fixes that
 * page's end at its last record, so an insertion cannot push a record into a gap between pages.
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
    // Unchanged records keep their identity, so that a change re-renders one row.
    const itemsById = new Map<string, Item>();

    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const { doc } of snapshot.docChanges()) itemsById.set(doc.id, doc.data() as Item);
        if (snapshot.metadata.fromCache) {
          // Offline, a query succeeds with no records, which must not look like an empty list.
          if (snapshot.empty) onError(new AppError('connection_needed'));
          return;
        }
        page.items = snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []);
        page.lastSnapshot = snapshot.docs.at(-1);
        publishItems();
      },
      (error) => onError(toRecordError(error)),
    );
  }

  function appendPage(startCursor?: QueryDocumentSnapshot): void {
    const page = { startCursor, size: pageSize * Math.min(2 ** pages.length, MAX_PAGE_GROWTH) };
    pages.push(page);
    listenToPage(page);
  }

  appendPage();
  return {
    loadMore() {
      const lastPage = pages.at(-1);
      if (!lastPage || lastPage.items?.length !== lastPage.size) return;
      listenToPage(lastPage, lastPage.lastSnapshot);
      appendPage(lastPage.lastSnapshot);
    },
    unsubscribe() {
      for (const page of pages) page.unsubscribe?.();
    },
  };
}
