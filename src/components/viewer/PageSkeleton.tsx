import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const LINE_WIDTHS = ['100%', '94%', '100%', '62%', '100%', '88%', '96%', '40%'] as const;

export function PageSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('viewer.loading')} style={styles.page}>
      <View style={[styles.line, styles.heading]} />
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
  line: { height: 10, borderRadius: RADIUS.xs, backgroundColor: colors.outline },
  heading: { width: '50%', height: 18, marginBottom: SPACE.md },
}));
