import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { RADIUS, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

const CARD_OPACITIES = [1, 0.7, 0.4];

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACE.md },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xl },
  tile: { width: 40, height: 40, borderRadius: RADIUS.sm, backgroundColor: colors.outline },
  lines: { flex: 1, gap: SPACE.sm },
  line: { width: '80%', height: 12, borderRadius: RADIUS.xs, backgroundColor: colors.outline },
  shortLine: { width: '45%' },
}));
