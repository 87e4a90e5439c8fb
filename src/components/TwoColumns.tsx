import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useIsWide } from '../hooks/useLayout';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap?: number;
}

/** Side by side in a wide window, and one below the other on a phone. */
export function TwoColumns({ first, second, gap = SPACE.gutter }: TwoColumnsProps) {
  const isWide = useIsWide();
  const columnStyle = [{ gap }, isWide && styles.column];
  return (
    <View style={[{ gap }, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
