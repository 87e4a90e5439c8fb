import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PreviousRoundNote } from './PreviousRoundNote';
import { ReasonNote } from './ReasonNote';
import { StatusLine } from './StatusLine';
import { getVisibleFile, isAwaitingAction } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { SPACE } from '../../../constants/theme';
import { useMemberScope } from '../../../hooks/useSession';
import type { CheckedFile } from '../../../services/fileService';

/** What a reader must know before the first page: the status, and whatever has gone wrong. */
export function StatusSummary({
  state,
  file,
  onOpenRounds,
}: {
  state: DocumentState;
  file: CheckedFile | undefined;
  onOpenRounds: () => void;
}) {
  const { t } = useTranslation();
  const { interruption } = state;
  const fileId = getVisibleFile(state, useMemberScope().userId)?.fileId;
  const isFileChanged = file?.isIntact === false || fileId === state.corruptFileId;
  const isUnsentReplacement = state.sentFile !== null && fileId !== state.sentFile.fileId;

  return (
    <View role="region" aria-label={t('document.status.label')} style={styles.summary}>
      {isFileChanged && (
        <Callout
          tone="danger"
          icon="warning-outline"
          title={t('errors.file_changed')}
          message={t('document.status.fileChanged')}
        />
      )}
      <StatusLine state={state} />
      {interruption && (
        <ReasonNote
          status={state.status}
          reason={interruption.comment ?? t('document.status.needsNewRoute')}
        />
      )}
      {isUnsentReplacement && <Callout message={t('document.status.unsentReplacement')} />}
      {state.round > 1 && isAwaitingAction(state) && (
        <PreviousRoundNote state={state} onPress={onOpenRounds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
