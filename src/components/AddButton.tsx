import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { ControlFrame } from './ControlFrame';
import { FIXED_COLORS, LAYOUT, RADIUS } from '../constants/theme';

/** Paper ignores `color` while the button is disabled, and its grey is invisible on amber. */
const BUTTON_THEME = { colors: { onSurfaceDisabled: FIXED_COLORS.onAccent } };

/** The amber "+" in a screen's header. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ControlFrame needsConnection onPress={onPress}>
      {(controlProps) => (
        <FAB
          {...controlProps}
          accessibilityLabel={label}
          icon="add"
          mode="flat"
          animated={false}
          customSize={LAYOUT.touchTarget}
          color={FIXED_COLORS.onAccent}
          theme={BUTTON_THEME}
          style={styles.button}
        />
      )}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.accent },
});
