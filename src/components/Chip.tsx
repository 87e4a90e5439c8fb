import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { DocumentStatus } from '../../core/schemas/document';
import { STATUS_APPEARANCE } from '../constants/documentAppearance';
import { RADIUS, SPACE, type Tone } from '../constants/theme';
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
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

export const StatusChip = memo(function StatusChip({ status }: { status: DocumentStatus }) {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCE[status]} label={t(`common.status.${status}`)} />;
});

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
