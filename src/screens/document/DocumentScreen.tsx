import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DecisionSheet } from './DecisionSheet';
import { isAllowed } from '../../../core/engine/permissions';
import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { type RouteAction, routeActionSchema } from '../../../core/schemas/route';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { StatusChip } from '../../components/Chip';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { DocumentViewer } from '../../components/viewer/DocumentViewer';
import { SPACE } from '../../constants/theme';
import { useViewLogging } from '../../hooks/document/useViewLogging';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCheckedFile } from '../../hooks/useCheckedFile';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMemberScope } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ExportSheet } from '../exports/ExportSheet';
import { SignSheet } from '../signing/SignSheet';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const source = useLiveRecord('documentStates', route.params.documentId);
  return <Loaded source={source}>{(state) => state && <OpenDocument state={state} />}</Loaded>;
}

function OpenDocument({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const { id: documentId, round } = state;
  const fileInfo = getVisibleFile(state, userId);
  const file = useCheckedFile(
    fileInfo && { documentId, fileId: fileInfo.fileId, sha256: fileInfo.sha256 },
  );
  const [sheet, setSheet] = useState<RouteAction | 'export' | null>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const closeSheet = () => setSheet(null);
  const isFileChanged = file.data?.isIntact === false;
  useViewLogging(documentId);

  const buttons = (
    <View style={styles.row}>
      <StatusChip status={state.status} />
      {[...routeActionSchema.options, 'export' as const]
        .filter((action) => isAllowed(state, userId, action))
        .map((action) => (
          <Button
            key={action}
            label={t(`document.actions.${action}`)}
            disabled={action === 'sign' && !file.data?.isIntact}
            onPress={() => setSheet(action)}
          />
        ))}
      {round > 0 && (
        <Button
          label={t('document.actions.verify')}
          variant="secondary"
          onPress={() => navigation.navigate('Verify', { documentId })}
        />
      )}
    </View>
  );

  return (
    <Screen title={state.title} width="full" isScrollable={false} footer={!isFullScreen && buttons}>
      {isFileChanged && <Callout tone="danger" title={t('errors.file_changed')} />}
      {fileInfo && (
        <DocumentViewer
          file={file}
          pageCount={fileInfo.pageCount}
          isFullScreen={isFullScreen}
          onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        />
      )}
      {sheet === 'export' && <ExportSheet state={state} onClose={closeSheet} />}
      {sheet === 'sign' && file.data && (
        <SignSheet state={state} file={file.data} onSigned={closeSheet} onClose={closeSheet} />
      )}
      {sheet && sheet !== 'sign' && sheet !== 'export' && fileInfo && (
        <DecisionSheet
          decision={sheet}
          version={{ documentId, round, sha256: fileInfo.sha256 }}
          onDecided={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
