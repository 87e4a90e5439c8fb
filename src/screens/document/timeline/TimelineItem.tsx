import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE, type Tone } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';

const DOT_SIZE = 14;

interface TimelineItemProps {
  /** Absent for an item that the route has not reached. */
  tone?: Tone;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineItem({ tone, isLast, children }: TimelineItemProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const color = tone && tones[tone].text;
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            color !== undefined && { borderColor: color, backgroundColor: color },
          ]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: 1,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  line: { flex: 1, width: 2, marginVertical: SPACE.xs, backgroundColor: colors.outline },
  content: { flex: 1, gap: SPACE.md },
  spaced: { paddingBottom: SPACE.gutter },
}));
