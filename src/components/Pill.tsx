import type { AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export interface PillContent {
  label: string;
  icon?: IconName;
  count?: number | string;
}

interface PillProps extends PillContent, PressProps, AccessibilityProps {
  isSelected?: boolean;
  /** Smaller type and padding. The pill then grows to take its share of the row. */
  isDense?: boolean;
  /** Adds a chevron, for a pill that opens a sheet of choices. */
  hasMenu?: boolean;
}

/** Paper's Chip has no slot for a count, and cannot tell a browser that it is selected. */
export function Pill({ label, icon, count, isSelected, isDense, hasMenu, ...props }: PillProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? FIXED_COLORS.onDark : colors.textSecondary;
  return (
    <Touchable
      {...props}
      style={[styles.pill, isDense && styles.densePill, isSelected && styles.selectedPill]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant={isDense ? 'badge' : 'label'} color={color} numberOfLines={2}>
        {label}
      </AppText>
      {count !== undefined && (
        <Badge count={count} variant={isSelected ? 'onPrimary' : 'neutral'} />
      )}
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  densePill: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: 7 },
  selectedPill: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
