import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { OfflineTapTarget } from './ControlFrame';
import { DISABLED_STYLE } from '../constants/theme';
import { type PressProps, usePressHandler } from '../hooks/usePressHandler';

interface TouchableProps extends PressProps, AccessibilityProps {
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes any content pressable. Its role defaults to "button". */
export function Touchable({
  onPress,
  disabled,
  needsConnection,
  isRepeatable,
  role = 'button',
  style,
  children,
  ...props
}: TouchableProps) {
  const press = usePressHandler({ onPress, disabled, needsConnection, isRepeatable });
  const isUnavailable = press.isDisabled || press.isBlockedOffline;
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      disabled={isUnavailable}
      onPress={press.handlePress}
      style={[style, isUnavailable && DISABLED_STYLE]}
    >
      <>
        {children}
        {press.isBlockedOffline && <OfflineTapTarget onTap={press.handlePress} />}
      </>
    </TouchableRipple>
  );
}
