import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickedFileCard } from './PickedFileCard';
import { PickedStackCard } from './PickedStackCard';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import type { FileSelection } from '../../hooks/compose/useFileSelection';
import { useDevice } from '../../hooks/useAppParts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIncomingFiles } from '../../hooks/useIncomingFiles';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useIsWide } from '../../hooks/useLayout';
import type { PressProps } from '../../hooks/usePressHandler';
import { createStylesHook } from '../../hooks/useTheme';

interface FileFieldProps {
  selection: FileSelection;
  acceptsStack?: boolean;
  onScan: () => void;
}

/** The two sources of a file, or the PDFs that have been picked. */
export function FileField({ selection, acceptsStack, onScan }: FileFieldProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const isWide = useIsWide();
  const acceptsDrops = useDevice().files.DropOverlay !== undefined && isWide;
  const isLocked = useIsLocked();
  const { files, error, pickFiles, removeFile } = selection;
  const [file] = files;
  const sizeHint = t(acceptsStack ? 'compose.file.stackHint' : 'compose.file.uploadHint');
  useIncomingFiles(selection.acceptFiles, !isLocked);

  return (
    <View style={styles.field}>
      {files.length > 1 && <PickedStackCard selection={selection} />}
      {file && files.length === 1 && (
        <PickedFileCard file={file} onChange={pickFiles} onRemove={() => removeFile(file)} />
      )}
      {!file && (
        <View style={[styles.sources, isWide && styles.wideSources]}>
          <SourceTile
            icon="cloud-upload-outline"
            label={t('compose.file.upload')}
            hint={acceptsDrops ? t('compose.file.dropHint', { sizeHint }) : sizeHint}
            onPress={pickFiles}
          />
          <SourceTile
            icon="scan-outline"
            label={t('compose.file.scan')}
            hint={t('compose.file.scanHint')}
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
