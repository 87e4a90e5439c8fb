import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.textSecondary} />;
});
