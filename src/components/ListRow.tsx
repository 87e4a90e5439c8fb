import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { type PressProps, Touchable } from './Touchable';
import { SPACE, type Tone } from '../constants/theme';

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
  ...pressProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" isSecondary>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...pressProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
});
