import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** The platform's indicator. Paper's is animated by JavaScript in a browser, with renders at every frame. */
export function Spinner(props: ActivityIndicatorProps) {
  const { colors } = useTheme();
  return <ActivityIndicator accessible role="progressbar" color={colors.primary} {...props} />;
}
