import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { FIXED_COLORS, SPACE, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const SIZE = 20;
const MAX_FONT_SCALE = 1.4;

interface BadgeProps {
  count: number | string;
  variant?: 'accent' | 'neutral' | 'onPrimary';
}

export function Badge({ count, variant = 'accent' }: BadgeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const variantStyles = {
    accent: { color: FIXED_COLORS.onAccent, backgroundColor: FIXED_COLORS.accent },
    neutral: { color: colors.textSecondary, backgroundColor: colors.surfaceVariant },
    onPrimary: { color: colors.primaryFill, backgroundColor: FIXED_COLORS.onDark },
  };
  return (
    <PaperBadge
      size={SIZE * Math.min(fontScale, MAX_FONT_SCALE)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.badge, variantStyles[variant]]}
    >
      {count}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...TYPOGRAPHY.badge,
    lineHeight: SIZE,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xs,
  },
});
