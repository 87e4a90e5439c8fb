import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Progress } from '../Progress';

const LINE_WIDTHS = ['100%', '94%', '100%', '62%', '100%', '88%', '96%', '40%'] as const;

/** `progress` is the downloaded fraction of the file. */
export function PageSkeleton({ progress = 0 }: { progress?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.progress}>
        <Progress label={t('viewer.loading')} fraction={progress} />
      </View>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    width: '96%',
    aspectRatio: Math.SQRT1_2,
    gap: SPACE.lg,
    margin: '2%',
    padding: '10%',
    backgroundColor: colors.surface,
  },
  line: { height: 10, borderRadius: RADIUS.xs, backgroundColor: colors.surfaceVariant },
  progress: { marginBottom: SPACE.xl },
}));
