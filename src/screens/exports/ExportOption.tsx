import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportFormat } from '../../../core/schemas/exportedFile';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LiveText } from '../../components/LiveText';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import type { Appearance } from '../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../constants/theme';
import { useMembership } from '../../hooks/useSession';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const FORMAT_APPEARANCE: Record<ExportFormat, Appearance> = {
  'signed-copy': { tone: 'violet', icon: 'ribbon-outline' },
  evidence: { tone: 'primary', icon: 'shield-checkmark-outline' },
};

interface ExportOptionProps {
  format: ExportFormat;
  isBusy: boolean;
  isSaved: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ExportOption({ format, isBusy, isSaved, ...pressProps }: ExportOptionProps) {
  const { t } = useTranslation();
  const { isGuest } = useMembership();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const idleStatus = isSaved ? t('exporting.ready') : t(`exporting.formats.${format}.audience`);

  return (
    <Touchable
      {...pressProps}
      needsConnection
      aria-busy={isBusy}
      style={[styles.option, isBusy && styles.busy]}
    >
      <View style={styles.header}>
        <IconTile {...FORMAT_APPEARANCE[format]} size={44} />
        <View style={styles.titles}>
          <AppText variant="strong">{t(`exporting.formats.${format}.title`)}</AppText>
          <LiveText variant="small" isSecondary>
            {isBusy ? t('exporting.preparing') : idleStatus}
          </LiveText>
        </View>
        {isBusy ? (
          <Spinner aria-hidden />
        ) : (
          <Icon
            name={isSaved ? 'checkmark-circle' : 'download-outline'}
            size={24}
            color={isSaved ? tones.success.text : colors.primary}
          />
        )}
      </View>
      <AppText variant="small">
        {isGuest && format === 'evidence'
          ? t('guests.evidenceDescription')
          : t(`exporting.formats.${format}.description`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  busy: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
}));
