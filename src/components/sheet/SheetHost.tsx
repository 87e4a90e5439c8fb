import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SheetFrame } from './SheetFrame';
import { removeAllSheets, useSheetStore } from '../../stores/sheetStore';

/** Draws every sheet above `children`, which screen readers and the keyboard cannot reach meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheetStore((store) => store.sheets);
  const topSheet = sheets.findLast(({ isOpen }) => isOpen);
  const isCovered = topSheet !== undefined;
  // A sheet whose content has thrown would otherwise crash the app again at its restart.
  useEffect(() => removeAllSheets, []);

  return (
    <View style={styles.filled}>
      <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.filled}>
        {children}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.aboveKeyboard}>
          {sheets.map((sheet) => (
            <SheetFrame key={sheet.id} sheet={sheet} isOnTop={sheet === topSheet} />
          ))}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
});
