import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import type { DocumentStatus } from '../../core/schemas/document';
import { STATUS_APPEARANCE } from '../constants/documentAppearance';
import { RADIUS, SPACE, type Tone, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { text, fill } = useTheme().tones[tone];
  // Paper marks a chip with no `onPress` as disabled, so a screen reader gets the frame instead.
  return (
    <View accessible aria-label={label} style={styles.frame}>
      <PaperChip
        importantForAccessibility="no-hide-descendants"
        accessibilityRole="text"
        icon={icon && (() => <Icon name={icon} size={14} color={text} />)}
        style={[styles.chip, { backgroundColor: fill }]}
        textStyle={[styles.label, icon && styles.labelAfterIcon, { color: text }]}
      >
        {label}
      </PaperChip>
    </View>
  );
}

export const StatusChip = memo(function StatusChip({ status }: { status: DocumentStatus }) {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCE[status]} label={t(`common.status.${status}`)} />;
});

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  chip: { borderWidth: 0, borderRadius: RADIUS.pill },
  label: { ...TYPOGRAPHY.badge, marginVertical: SPACE.xs, marginLeft: 10, marginRight: 10 },
  labelAfterIcon: { marginLeft: SPACE.xs },
});
