import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SPACE, type Tone } from '../constants/theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <View style={styles.text}>
        <AppText role="heading" variant="section" style={styles.centered}>
          {title}
        </AppText>
        <AppText isSecondary style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.huge,
  },
  text: { width: '100%', maxWidth: 380, gap: SPACE.sm },
  centered: { textAlign: 'center' },
});
