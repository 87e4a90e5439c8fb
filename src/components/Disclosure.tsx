import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface DisclosureProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** A label that shows or hides the details below it. */
export function Disclosure({ label, isExpanded, onChange, children }: DisclosureProps) {
  const { colors } = useTheme();
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color={colors.primary}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.primary} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
});
