import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SPACE, type Tone } from '../constants/theme';

interface InfoCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children?: ReactNode;
}

/** A card that explains one subject, above any fields or buttons that belong to it. */
export function InfoCard({ icon, tone, title, text, children }: InfoCardProps) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      </View>
      <AppText variant="small" isSecondary>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
