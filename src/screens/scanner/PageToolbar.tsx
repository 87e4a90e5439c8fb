import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import type { PressProps } from '../../hooks/usePressHandler';
import type { ScanPage } from '../../stores/scanPage';
import type { Scan } from '../../stores/scanStore';

interface ToolButtonProps extends PressProps {
  icon: IconName;
  label: string;
  'aria-label'?: string;
}

function ToolButton({ icon, label, ...props }: ToolButtonProps) {
  return (
    <Touchable {...props} style={styles.tool}>
      <Icon name={icon} size={22} color={FIXED_COLORS.onDark} />
      <AppText variant="caption" color={FIXED_COLORS.onDarkSecondary}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PageToolbarProps {
  scan: Scan;
  page: ScanPage;
  onCrop: () => void;
  onRetake: () => void;
}

export function PageToolbar({ scan, page, onCrop, onRetake }: PageToolbarProps) {
  const { t } = useTranslation();
  const index = scan.selectedIndex;
  const rotatePage = () =>
    scan.editPage(page.id, { quarterTurns: (page.edits.quarterTurns + 1) % 4 });
  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon="crop-outline"
        label={t('scanner.tools.crop')}
        disabled={!page.photo}
        onPress={onCrop}
      />
      <ToolButton
        icon="refresh-outline"
        label={t('scanner.tools.rotate')}
        disabled={!page.photo}
        isRepeatable
        onPress={rotatePage}
      />
      <ToolButton
        icon="camera-reverse-outline"
        label={t('scanner.tools.retake')}
        onPress={onRetake}
      />
      <ToolButton
        icon="arrow-back-circle-outline"
        label={t('scanner.tools.earlier')}
        aria-label={t('scanner.tools.moveEarlier')}
        disabled={index === 0}
        isRepeatable
        onPress={() => scan.movePage(page.id, index - 1)}
      />
      <ToolButton
        icon="arrow-forward-circle-outline"
        label={t('scanner.tools.later')}
        aria-label={t('scanner.tools.moveLater')}
        disabled={index === scan.pages.length - 1}
        isRepeatable
        onPress={() => scan.movePage(page.id, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    flexGrow: 1,
    minWidth: LAYOUT.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
