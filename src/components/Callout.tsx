import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACE, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  children?: ReactNode;
}

/** A tinted note within a screen or sheet. */
export function Callout({
  tone = 'primary',
  icon = 'information-circle-outline',
  title,
  message,
  children,
}: CalloutProps) {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color={text}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.md },
  body: { flex: 1, gap: SPACE.xs },
});
