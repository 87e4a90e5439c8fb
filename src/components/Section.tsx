import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACE } from '../constants/theme';

export function Section({
  title,
  description,
  children,
}: {
  title: string;
  description?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" isSecondary>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md }, heading: { gap: SPACE.xs } });
