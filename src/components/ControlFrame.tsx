import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { DISABLED_STYLE } from '../constants/theme';
import { type PressProps, usePressHandler } from '../hooks/usePressHandler';

interface ControlFrameProps extends PressProps {
  /** Layout belongs here: on iOS, Paper puts `flexBasis` and `maxWidth` on an inner view. */
  style?: StyleProp<ViewStyle>;
  children: (props: {
    disabled: boolean;
    onPress: (event: GestureResponderEvent) => void;
  }) => ReactNode;
}

/** Connects one of Paper's controls to `usePressHandler`, and dims it while it is unavailable. */
export function ControlFrame({ style, children, ...pressProps }: ControlFrameProps) {
  const { handlePress, isDisabled, isBlockedOffline } = usePressHandler(pressProps);
  const disabled = isDisabled || isBlockedOffline;
  return (
    <View style={[style, disabled && DISABLED_STYLE]}>
      {children({ disabled, onPress: handlePress })}
      {isBlockedOffline && <OfflineTapTarget onTap={handlePress} />}
    </View>
  );
}

/** Covers a control that is disabled offline, because a disabled control reports no tap. */
export function OfflineTapTarget({ onTap }: { onTap: () => void }) {
  return (
    <View style={StyleSheet.absoluteFill} onTouchEnd={() => onTap()} onPointerUp={() => onTap()} />
  );
}
