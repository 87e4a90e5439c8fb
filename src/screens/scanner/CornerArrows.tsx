import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../../core/scan/geometry';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { FIXED_COLORS, SPACE } from '../../constants/theme';

/** A fraction of the photo's size. */
const STEP = 0.01;
const ARROWS = [
  { direction: 'left', icon: 'chevron-back', x: -STEP, y: 0 },
  { direction: 'up', icon: 'chevron-up', x: 0, y: -STEP },
  { direction: 'down', icon: 'chevron-down', x: 0, y: STEP },
  { direction: 'right', icon: 'chevron-forward', x: STEP, y: 0 },
] as const;

/** Moves the selected corner without dragging: by keyboard, with a screen reader, or for fine work. */
export function CornerArrows({
  label,
  corner,
  onMove,
}: {
  label: string;
  corner: Point;
  onMove: (target: Point) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View accessible style={styles.position}>
        <AppText variant="label" color={FIXED_COLORS.onDark}>
          {label}
        </AppText>
        <LiveText
          variant="caption"
          color={FIXED_COLORS.onDarkSecondary}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('scanner.crop.position', {
            x: Math.round(100 * corner.x),
            y: Math.round(100 * corner.y),
          })}
        </LiveText>
      </View>
      <View style={styles.arrows}>
        {ARROWS.map(({ direction, icon, x, y }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t(`scanner.crop.move.${direction}`)}
            variant="onDark"
            isRepeatable
            onPress={() => onMove({ x: corner.x + x, y: corner.y + y })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: SPACE.sm },
  position: { alignItems: 'center' },
  arrows: { flexDirection: 'row', gap: SPACE.md },
});
