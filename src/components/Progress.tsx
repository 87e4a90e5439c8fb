import { View } from 'react-native';

import { AppText } from './AppText';
import { RADIUS, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="label" isSecondary>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { gap: SPACE.sm },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  bar: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
