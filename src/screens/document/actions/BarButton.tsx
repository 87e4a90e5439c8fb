import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';

/** In a narrower window, two long labels share a row only in smaller type. */
const FULL_SIZE_MIN_WINDOW_WIDTH = 380;
/** A longer label needs the room that the icon would take. */
const MAX_LABEL_LENGTH_WITH_ICON = 14;

interface BarButtonProps extends Omit<ComponentProps<typeof Button>, 'variant' | 'style'> {
  isMain: boolean;
  isDestructive?: boolean;
}

export function BarButton({ isMain, isDestructive, icon, ...props }: BarButtonProps) {
  const isCompact = useWindowDimensions().width < FULL_SIZE_MIN_WINDOW_WIDTH;
  const hasIcon = isMain && !isCompact && props.label.length <= MAX_LABEL_LENGTH_WITH_ICON;
  const sideVariant = isDestructive ? 'dangerText' : 'secondary';
  return (
    <Button
      {...props}
      variant={isMain ? 'primary' : sideVariant}
      icon={hasIcon ? icon : undefined}
      isCompact={isCompact}
      style={[styles.button, isMain && styles.mainButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 2 },
});
