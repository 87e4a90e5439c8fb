import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { StatusChip } from './Chip';
import {
  DeadlineLabel,
  DocumentSubtitle,
  DocumentTile,
  OutcomeLabel,
  ProgressLabel,
} from './DocumentCardFacts';
import { SPACE } from '../constants/theme';
import { type DocumentRowProps, useDocumentRowPress } from '../hooks/useDocumentRowPress';
import { useNow } from '../hooks/useNow';
import { createStylesHook } from '../hooks/useTheme';

const BORDER_WIDTH = 2;
const TITLE_LINE_COUNT = 2;
/** With less room than this for a line's text, the deadline or the chip beside it wraps below. */
const MIN_TEXT_WIDTH = 96;

export const DocumentCard = memo(function DocumentCard(props: DocumentRowProps) {
  const { row, isSelected } = props;
  const styles = useStyles();
  const pressProps = useDocumentRowPress(props);
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const textStyle = [styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }];

  return (
    <Card {...pressProps} style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        <DocumentTile row={row} now={now} size={40} isSelected={isSelected} />
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={Math.round(TITLE_LINE_COUNT * fontScale)}>
            {row.title}
          </AppText>
          <View style={styles.line}>
            <View style={textStyle}>
              <DocumentSubtitle row={row} />
            </View>
            <DeadlineLabel row={row} now={now} />
            <OutcomeLabel row={row} />
          </View>
        </View>
      </View>
      <View style={[styles.line, styles.footer]}>
        <View style={textStyle}>
          <ProgressLabel row={row} now={now} />
        </View>
        <StatusChip status={row.status} />
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 6,
    paddingHorizontal: SPACE.md - BORDER_WIDTH,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', gap: 10 },
  titles: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingTop: 5, paddingLeft: 2, borderTopWidth: 1, borderColor: colors.outline },
}));
