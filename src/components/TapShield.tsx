import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAP_SHIELD_RADIUS, useTapShieldStore } from '../stores/tapShieldStore';

const DOUBLE_TAP_INTERVAL_MS = 450;

/**
 * A transparent view over the position of the last tap. It takes the second tap of a double tap,
 * which would otherwise press whatever the first one has revealed. Taps elsewhere pass.
 */
export function TapShield() {
  const center = useTapShieldStore((store) => store.center);
  useEffect(() => {
    if (!center) return;
    const timer = setTimeout(
      () => useTapShieldStore.setState({ center: null }),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [center]);

  if (!center) return null;
  const position = { left: center.x - TAP_SHIELD_RADIUS, top: center.y - TAP_SHIELD_RADIUS };
  return (
    <View style={styles.window}>
      <View collapsable={false} style={[styles.shield, position]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * TAP_SHIELD_RADIUS, height: 2 * TAP_SHIELD_RADIUS },
});
