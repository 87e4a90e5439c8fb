import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { PressProps } from '../hooks/usePressHandler';

interface SwitchRowProps extends Omit<PressProps, 'onPress'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself takes neither taps nor the focus. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
