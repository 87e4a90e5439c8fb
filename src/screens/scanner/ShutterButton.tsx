import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import type { PressProps } from '../../hooks/usePressHandler';

const SHUTTER_SIZE = 76;

export function ShutterButton({ isBusy, ...props }: PressProps & { isBusy: boolean }) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...props}
      aria-label={t('scanner.takePhoto')}
      isRepeatable
      aria-busy={isBusy}
      style={styles.ring}
    >
      <View style={[styles.disc, isBusy && styles.pressedDisc]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.onDark,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.onDark },
  pressedDisc: { transform: [{ scale: 0.85 }], backgroundColor: FIXED_COLORS.accent },
});
