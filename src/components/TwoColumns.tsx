import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useIsWide } from '../hooks/useLayout';

/** Side by side in a wide window, and one below the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.gutter },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
