import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { StatusChip } from './Chip';
import {
  DeadlineLabel,
  DocumentSubtitle,
  DocumentTile,
  OutcomeLabel,
  ProgressLabel,
} from './DocumentCardFacts';
import { Touchable } from './Touchable';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { type DocumentRowProps, useDocumentRowPress } from '../hooks/useDocumentRowPress';
import { useNow } from '../hooks/useNow';
import { createStylesHook } from '../hooks/useTheme';

interface ColumnProps {
  /** Without it, the deadline is a line of the progress column. */
  hasDeadlineColumn: boolean;
}

/** Hidden from screen readers, which read each row as one control whose cells describe themselves. */
export function DocumentTableHeader({ hasDeadlineColumn }: ColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderHeading(column: 'title' | 'status' | 'progress' | 'deadline') {
    return (
      <View style={styles[column]}>
        <AppText variant="badge" isSecondary>
          {t(`inbox.columns.${column}`)}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, styles.cells, styles.header]}>
      {renderHeading('title')}
      {renderHeading('status')}
      {renderHeading('progress')}
      {hasDeadlineColumn && renderHeading('deadline')}
    </View>
  );
}

export const DocumentTableRow = memo(function DocumentTableRow({
  hasDeadlineColumn,
  isLast,
  ...props
}: DocumentRowProps & ColumnProps & { isLast: boolean }) {
  const { row, isSelected } = props;
  const styles = useStyles();
  const pressProps = useDocumentRowPress(props);
  const now = useNow();
  const deadline = <DeadlineLabel row={row} now={now} />;

  return (
    <View style={[styles.frame, isLast && styles.lastFrame]}>
      <Touchable {...pressProps} style={[styles.cells, styles.row]}>
        <View style={styles.title}>
          <DocumentTile row={row} now={now} size={32} isSelected={isSelected} />
          <View style={styles.titleText}>
            <AppText variant="label" numberOfLines={2}>
              {row.title}
            </AppText>
            <DocumentSubtitle row={row} />
          </View>
        </View>
        <View style={styles.status}>
          <StatusChip status={row.status} />
        </View>
        <View style={styles.progress}>
          <ProgressLabel row={row} now={now} />
          <OutcomeLabel row={row} />
          {!hasDeadlineColumn && deadline}
        </View>
        {hasDeadlineColumn && <View style={styles.deadline}>{deadline}</View>}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  lastFrame: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md },
  header: {
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  row: { minHeight: LAYOUT.touchTarget, paddingVertical: SPACE.xs },
  title: { flex: 14, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titleText: { flex: 1 },
  status: { flex: 6, minWidth: 144, alignItems: 'flex-start' },
  progress: { flex: 10 },
  deadline: { flex: 6 },
}));
