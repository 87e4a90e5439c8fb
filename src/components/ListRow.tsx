import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { ControlFrame } from './ControlFrame';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SPACE, type Tone, TYPOGRAPHY } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';

interface ListRowProps extends Partial<PressProps>, AccessibilityProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. A pressable row must not contain another control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
  needsConnection,
  isRepeatable,
  ...accessibilityProps
}: ListRowProps) {
  const itemProps = {
    title,
    description: subtitle,
    titleNumberOfLines: 0,
    descriptionNumberOfLines: 0,
    left: () => (icon ? <IconTile icon={icon} tone={tone} /> : leading),
    titleStyle: TYPOGRAPHY.strong,
    descriptionStyle: TYPOGRAPHY.small,
    containerStyle: styles.columns,
    contentStyle: styles.text,
  };

  // Paper marks an item with no `onPress` as disabled, which a control inside it would inherit.
  if (!onPress) {
    return (
      <View style={[styles.row, styles.columns]}>
        <List.Item {...itemProps} accessible={false} style={styles.staticItem} />
        {trailing}
      </View>
    );
  }

  return (
    <ControlFrame {...{ onPress, disabled, needsConnection, isRepeatable }}>
      {(controlProps) => (
        <List.Item
          role="button"
          {...accessibilityProps}
          {...controlProps}
          {...itemProps}
          right={() =>
            trailing === undefined ? <Icon name="chevron-forward" size={18} /> : trailing
          }
          style={styles.row}
        />
      )}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.lg,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginVertical: 0 },
  staticItem: { flex: 1, paddingVertical: 0, paddingRight: 0 },
  text: { flex: 1, paddingLeft: 0 },
});
