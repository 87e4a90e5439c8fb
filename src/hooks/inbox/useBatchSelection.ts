import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../core/limits';
import type { DocumentRow } from '../../../core/schemas/document';
import { showToast } from '../../stores/toastStore';
import type { PagedLoadable } from '../../types/loadable';
import { useBackButton } from '../useBackButton';

export type BatchSelection = ReturnType<typeof useBatchSelection>;

/** Selection mode of a live list. A row that leaves the list also leaves the selection. */
export function useBatchSelection(list: PagedLoadable<DocumentRow>) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const { data: rows = [], hasMore, loadMore } = list;
  const isActive = selectedIds !== null;
  const selectedRows = rows.filter(({ id }) => selectedIds?.includes(id));

  // A batch is larger than a page, so "Select all" needs the next pages too.
  const isLoadingRows = isActive && hasMore && rows.length < LIMITS.batchDocuments;
  useEffect(() => {
    if (isLoadingRows) loadMore();
  }, [isLoadingRows, loadMore]);

  // Stable, so that the memoized cards outside selection mode do not re-render with the list.
  const startSelection = useCallback(
    (documentId?: string) => setSelectedIds((ids) => ids ?? (documentId ? [documentId] : [])),
    [],
  );

  const endSelection = () => setSelectedIds(null);
  useBackButton(isActive ? endSelection : undefined);

  function selectIds(ids: string[]): void {
    if (ids.length > LIMITS.batchDocuments) showToast(t('inbox.selection.limit'));
    setSelectedIds(ids.slice(0, LIMITS.batchDocuments));
  }

  function toggleRow(documentId: string): void {
    const ids = selectedRows.map(({ id }) => id);
    selectIds(
      ids.includes(documentId) ? ids.filter((id) => id !== documentId) : [...ids, documentId],
    );
  }

  return {
    isActive,
    isLoadingRows,
    isFull: selectedRows.length >= Math.min(rows.length, LIMITS.batchDocuments),
    selectedRows,
    startSelection,
    toggleRow,
    selectAll: () => selectIds(rows.map(({ id }) => id)),
    clearSelection: () => selectIds([]),
    endSelection,
  };
}
