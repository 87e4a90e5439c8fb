import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from './AppText';
import { RADIUS, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.progress}
    >
      <AppText variant="label" isSecondary>
        {label}
      </AppText>
      <View aria-hidden>
        <ProgressBar progress={fraction} style={styles.track} fillStyle={styles.fill} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: { gap: SPACE.sm },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  fill: { borderRadius: RADIUS.pill },
}));
