import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityProps,
  type NativeSyntheticEvent,
  Platform,
  Pressable,
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { useNetworkStore } from '../stores/networkStore';
import { showToast } from '../stores/toastStore';

const SPACE_KEY_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];
const HAS_RIPPLE = Platform.OS === 'android';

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

/**
 * The base of every control. It shows the press, and its role defaults to "button". Paper's
 * TouchableRipple is not used, because it adds a second icon set to the bundle.
 */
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
  const { colors } = useTheme();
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

  // In a browser, react-native-web lets Space press only the role "button".
  const keyboardProps = SPACE_KEY_ROLES.includes(role) && {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      if (event.nativeEvent.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };

  return (
    <Pressable
      {...accessibility}
      {...keyboardProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      android_ripple={HAS_RIPPLE ? { color: colors.pressed, foreground: true } : undefined}
      style={({ hovered }) => [
        styles.clipped,
        hovered && { backgroundColor: colors.hovered },
        style,
        disabled && styles.disabled,
      ]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && !HAS_RIPPLE && (
            <View style={[styles.overlay, { backgroundColor: colors.pressed }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  disabled: { opacity: 0.5 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
