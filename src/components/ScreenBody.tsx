import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme';
import { useBottomPadding } from '../hooks/useLayout';

/** A screen's content, centred in a wide window. Scrollable content gets the gutter and vertical gaps. */
export function ScreenBody({
  isScrollable,
  maxWidth,
  children,
}: {
  isScrollable: boolean;
  maxWidth?: number;
  children: ReactNode;
}) {
  const paddingBottom = useBottomPadding();
  if (!isScrollable)
    return <View style={[styles.column, styles.filled, { maxWidth }]}>{children}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.padded, { maxWidth, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  filled: { flex: 1 },
  padded: { flexGrow: 1, gap: SPACE.gutter, padding: SPACE.gutter },
});
