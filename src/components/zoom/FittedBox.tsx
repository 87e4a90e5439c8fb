import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize, type Size } from '../../../core/scan/geometry';

/** The largest centred box with the proportions of `shape` that keeps `margin` around it. */
export function FittedBox({
  shape,
  margin,
  children,
}: {
  shape: Size;
  margin: number;
  children: (size: Size) => ReactNode;
}) {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitSize(shape, bounds);
  return (
    <View
      style={[styles.bounds, { margin }]}
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      <View style={[styles.box, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
