import { useState } from 'react';

import { ActionEmptyState } from './ActionEmptyState';
import { SelectionBar } from './SelectionBar';
import type { DocumentRow } from '../../../core/schemas/document';
import { DocumentCard } from '../../components/DocumentCard';
import { PagedList } from '../../components/PagedList';
import { useBatchSelection } from '../../hooks/inbox/useBatchSelection';
import type { Inbox } from '../../hooks/inbox/useInbox';
import { BatchSheet } from '../signing/BatchSheet';

/** "Needs my action", where several documents can be selected for one confirmation. */
export function ActionList({ inbox }: { inbox: Inbox }) {
  const source = inbox.lists.action;
  const selection = useBatchSelection(source);
  // A copy, because each row leaves the live list as soon as it has been acted on.
  const [batchRows, setBatchRows] = useState<DocumentRow[] | null>(null);

  function closeBatch(): void {
    setBatchRows(null);
    if (selection.selectedRows.length === 0) selection.endSelection();
  }

  return (
    <>
      {Boolean(source.data?.length) && (
        <SelectionBar
          selection={selection}
          onConfirm={() => setBatchRows(selection.selectedRows)}
        />
      )}
      <PagedList
        isGrid
        source={source}
        empty={<ActionEmptyState lists={inbox.lists} />}
        renderItem={(row) => (
          <DocumentCard
            row={row}
            isSelected={selection.selectedRows.includes(row)}
            onToggle={selection.isActive ? selection.toggleRow : undefined}
            onLongPress={selection.startSelection}
          />
        )}
      />
      {batchRows && <BatchSheet rows={batchRows} onClose={closeBatch} />}
    </>
  );
}
