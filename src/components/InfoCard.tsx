import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IsInCardRowContext } from './CardRow';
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
  const isInRow = use(IsInCardRowContext);
  return (
    <Card style={isInRow && styles.cardInRow}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      </View>
      <AppText variant="small" isSecondary style={styles.text}>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardInRow: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flexGrow: 1 },
});
