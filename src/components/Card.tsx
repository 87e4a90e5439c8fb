import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { Touchable } from './Touchable';
import { ELEVATION, RADIUS, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

interface CardProps extends AccessibilityProps {
  /** Drops the padding, for a card that holds `ListRow`s. */
  isList?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Put `maxWidth` and `flexBasis` on a parent: on iOS, Paper applies them to an inner view. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isList, onPress, onLongPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isList ? styles.list : styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
  ) : (
    <Surface {...props} mode="flat" elevation={0} style={cardStyle} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, ...ELEVATION.medium },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  list: { overflow: 'hidden', paddingVertical: SPACE.xs },
}));
