import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { ELEVATION, RADIUS, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

interface CardProps extends AccessibilityProps {
  /** Drops the padding, for a card that holds `ListRow`s. */
  isList?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isList, onPress, onLongPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isList ? styles.list : styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, ...ELEVATION.medium },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  list: { overflow: 'hidden', paddingVertical: SPACE.xs },
}));
