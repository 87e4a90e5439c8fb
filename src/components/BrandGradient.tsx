import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { FIXED_COLORS, RADIUS } from '../constants/theme';

/** The brand's dark surface at the top of a screen. */
export function BrandGradient({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={FIXED_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.decoration}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', backgroundColor: FIXED_COLORS.gradient[0] },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.onDarkFaint,
  },
  largeCircle: { width: 220, height: 220, top: -70, right: -50 },
  smallCircle: { width: 130, height: 130, bottom: -50, left: -30 },
});
