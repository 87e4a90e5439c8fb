import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DocumentCard } from './DocumentCard';
import { DocumentTableHeader, DocumentTableRow } from './DocumentTable';
import { PagedList } from './PagedList';
import type { DocumentRow } from '../../core/schemas/document';
import { LAYOUT, SPACE } from '../constants/theme';
import type { BatchSelection } from '../hooks/inbox/useBatchSelection';
import { useIsWide } from '../hooks/useLayout';
import type { PagedLoadable } from '../types/loadable';

const MIN_TABLE_WIDTH = 640;
const MIN_DEADLINE_COLUMN_TABLE_WIDTH = 960;

interface DocumentListProps {
  source: PagedLoadable<DocumentRow>;
  empty: ReactElement;
  header?: ReactNode;
  selection?: BatchSelection;
}

/** Documents as cards, or as a table where the list is wide enough. */
export function DocumentList({ source, empty, header, selection }: DocumentListProps) {
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState<number>(LAYOUT.contentWidth);
  const isTable = isWide && width >= MIN_TABLE_WIDTH * fontScale;
  const hasDeadlineColumn = width >= MIN_DEADLINE_COLUMN_TABLE_WIDTH * fontScale;
  const lastRow = source.data?.at(-1);

  function renderRow(row: DocumentRow) {
    const props = {
      row,
      isSelected: selection?.isActive ? selection.selectedRows.includes(row) : undefined,
      onSelectedChange: selection?.setRowSelected,
    };
    return isTable ? (
      <DocumentTableRow {...props} hasDeadlineColumn={hasDeadlineColumn} isLast={row === lastRow} />
    ) : (
      <DocumentCard {...props} />
    );
  }

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <PagedList
        source={source}
        header={header}
        columnHeader={isTable && <DocumentTableHeader hasDeadlineColumn={hasDeadlineColumn} />}
        rowGap={isTable ? 0 : SPACE.sm}
        renderItem={renderRow}
        empty={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
