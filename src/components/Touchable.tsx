import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useNetworkStore } from '../stores/networkStore';
import { showToast } from '../stores/toastStore';

export interface PressProps {
  onPress: () => void;
  disabled?: boolean;
  /** Offline, the control is disabled and a tap on it shows "Connection needed". */
  needsConnection?: boolean;
}

interface TouchableProps extends PressProps, AccessibilityProps {
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shows the press, and its role defaults to "button". */
export function Touchable({
  onPress,
  onLongPress,
  disabled,
  needsConnection,
  style,
  children,
  role = 'button',
  ...accessibility
}: TouchableProps) {
  const { t } = useTranslation();
  const isBlockedOffline = useNetworkStore((store) => store.isOffline && needsConnection === true);

  if (isBlockedOffline) {
    // A disabled pressable gets no events, so a plain view takes the tap.
    return (
      <View
        {...accessibility}
        accessible
        role={role}
        aria-disabled
        style={[style, styles.disabled]}
      >
        {children}
        <View
          style={StyleSheet.absoluteFill}
          onTouchEnd={showConnectionToast}
          onPointerUp={showConnectionToast}
        />
      </View>
    );
  }

  function showConnectionToast(): void {
    showToast(t('errors.connection_needed'));
  }

  return (
    <TouchableRipple
      {...accessibility}
      role={role}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[style, disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
