import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { DocumentState } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { DocumentViewer } from '../../components/viewer/DocumentViewer';
import { SPACE } from '../../constants/theme';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import { useCheckedFile } from '../../hooks/useCheckedFile';
import { createStylesHook } from '../../hooks/useTheme';

interface FileReaderProps {
  state: DocumentState;
  file: FileInfo;
  round: number | undefined;
  /** The page to open at. */
  page: number | undefined;
}

export function FileReader({ state, file, round, page }: FileReaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileId, fileName, sha256, pageCount } = file;
  const reference = { documentId: state.id, sha256, round };
  const checkedFile = useCheckedFile({ ...reference, fileId });
  useViewLogging(state.id, round);

  return (
    <Screen
      title={state.title}
      subtitle={round ? t('viewer.file.earlierRound', { round, fileName }) : fileName}
      width="full"
      isScrollable={false}
    >
      <SafeAreaView edges={['bottom']} style={styles.reader}>
        {checkedFile.data?.isIntact === false && (
          <View style={styles.warning}>
            <Callout
              tone="danger"
              icon="warning-outline"
              title={t('viewer.file.changedTitle')}
              message={t('viewer.file.changedMessage')}
            />
          </View>
        )}
        <DocumentViewer
          file={checkedFile}
          reference={reference}
          pageCount={pageCount}
          initialPageNumber={page}
        />
      </SafeAreaView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  reader: { flex: 1, backgroundColor: colors.surface },
  warning: { padding: SPACE.sm },
}));
