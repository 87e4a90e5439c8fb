import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useIsWide } from '../hooks/useLayout';

export const IsInCardRowContext = createContext(false);

/** `InfoCard`s of equal size side by side in a wide window, and one below the other on a phone. */
export function CardRow({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <IsInCardRowContext value={isWide}>{children}</IsInCardRowContext>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.gutter }, row: { flexDirection: 'row' } });
