import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickedFileCard } from './PickedFileCard';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import type { useFileSelection } from '../../hooks/compose/useFileSelection';
import { useDevice } from '../../hooks/useAppParts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsWide } from '../../hooks/useLayout';
import type { PressProps } from '../../hooks/usePressHandler';
import { createStylesHook } from '../../hooks/useTheme';

interface FileFieldProps {
  selection: ReturnType<typeof useFileSelection>;
  disabled: boolean;
  onScan: () => void;
}

/** The two sources of a file, or the PDF that has been picked. */
export function FileField({
  selection: { file, error, pickFile },
  disabled,
  onScan,
}: FileFieldProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const isWide = useIsWide();
  const acceptsDrops = useDevice().files.DropOverlay !== undefined && isWide;

  return (
    <View style={styles.field}>
      {file ? (
        <PickedFileCard file={file} disabled={disabled} onChange={pickFile} />
      ) : (
        <View style={[styles.sources, isWide && styles.wideSources]}>
          <SourceTile
            icon="cloud-upload-outline"
            label={t('compose.file.upload')}
            hint={t(acceptsDrops ? 'compose.file.dropHint' : 'compose.file.uploadHint')}
            disabled={disabled}
            onPress={pickFile}
          />
          <SourceTile
            icon="scan-outline"
            label={t('compose.file.scan')}
            hint={t('compose.file.scanHint')}
            disabled={disabled}
            onPress={onScan}
          />
        </View>
      )}
      {error && <FieldError message={getErrorMessage(error)} />}
    </View>
  );
}

interface SourceTileProps extends PressProps {
  icon: IconName;
  label: string;
  hint: string;
}

function SourceTile({ icon, label, hint, ...pressProps }: SourceTileProps) {
  const styles = useStyles();
  return (
    <Touchable {...pressProps} needsConnection style={styles.tile}>
      <IconTile icon={icon} size={48} />
      <View>
        <AppText variant="strong" style={styles.centered}>
          {label}
        </AppText>
        <AppText variant="caption" isSecondary style={styles.centered}>
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { flexGrow: 1, gap: SPACE.sm },
  sources: { flexDirection: 'row', gap: SPACE.md },
  wideSources: { flexGrow: 1, minHeight: 440, flexDirection: 'column' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.gutter,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  centered: { textAlign: 'center' },
}));
