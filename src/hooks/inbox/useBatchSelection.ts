import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../core/limits';
import type { DocumentRow } from '../../../core/schemas/document';
import { showToast } from '../../stores/toastStore';
import type { PagedLoadable } from '../../types/loadable';
import { useBackButton } from '../useBackButton';

export type BatchSelection = ReturnType<typeof useBatchSelection>;

/** A selection holds for one turn. In a later step, or a later round with its own file, the row is unselected. */
function getTurnKey({ id, round, currentStep }: DocumentRow): string {
  return `${id}:${round}:${currentStep}`;
}

/** Selection mode of a live list. A row that leaves the list also leaves the selection. */
export function useBatchSelection(list: PagedLoadable<DocumentRow>) {
  const { t } = useTranslation();
  const [selectedKeys, setSelectedKeys] = useState<string[] | null>(null);
  const { data: rows = [], hasMore, loadMore } = list;
  const isActive = selectedKeys !== null;
  const selectedRows = rows.filter((row) => selectedKeys?.includes(getTurnKey(row)));
  const isAtLimit = selectedRows.length >= LIMITS.batchDocuments;
  if (isActive && rows.length === 0) setSelectedKeys(null);

  // A batch is larger than a page, so "Select all" needs the next pages too.
  const isLoadingRows = isActive && hasMore && rows.length < LIMITS.batchDocuments;
  useEffect(() => {
    if (isLoadingRows) loadMore();
  }, [isLoadingRows, loadMore]);

  // Stable, so that the memoized rows do not re-render with the list.
  const setRowSelected = useCallback(
    (row: DocumentRow, isSelected: boolean) => {
      if (isSelected && isAtLimit) return showToast(t('inbox.selection.limit'));
      setSelectedKeys((keys) => {
        const otherKeys = keys?.filter((key) => key !== getTurnKey(row)) ?? [];
        return isSelected ? [...otherKeys, getTurnKey(row)] : otherKeys;
      });
    },
    [isAtLimit, t],
  );

  const endSelection = () => setSelectedKeys(null);
  useBackButton(isActive ? endSelection : undefined);

  function selectAll(): void {
    if (rows.length > LIMITS.batchDocuments) showToast(t('inbox.selection.limit'));
    setSelectedKeys(rows.slice(0, LIMITS.batchDocuments).map(getTurnKey));
  }

  return {
    isActive,
    isLoadingRows,
    isFull: isAtLimit || selectedRows.length === rows.length,
    selectedRows,
    setRowSelected,
    selectAll,
    /** Also starts selection mode. */
    selectNone: () => setSelectedKeys([]),
    endSelection,
  };
}
