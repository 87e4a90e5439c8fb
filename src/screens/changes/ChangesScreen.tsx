import { useTranslation } from 'react-i18next';

import { ChangeList } from './ChangeList';
import { AppError } from '../../../core/errors';
import { type DocumentState, getRoundId } from '../../../core/schemas/document';
import { EmptyState } from '../../components/EmptyState';
import { PendingText } from '../../components/PendingText';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMemberScope } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

/** Compares the file that was sent last with that of `round`, by default the round before. */
export function ChangesScreen({ route }: ScreenProps<'Changes'>) {
  const { t } = useTranslation();
  const { documentId, round } = route.params;
  const source = useDocumentState(documentId);
  const title = t('fileText.changes.title');
  return (
    <DocumentGate title={title} documentId={documentId} source={source}>
      {(state) => (
        <Screen title={title} subtitle={state.title} isScrollable={false}>
          <RoundChanges state={state} round={round ?? state.round - 1} />
        </Screen>
      )}
    </DocumentGate>
  );
}

function RoundChanges({ state, round }: { state: DocumentState; round: number }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const source = useLiveRecord('rounds', getRoundId(state.id, round));
  const oldRound = source.data;

  if (!oldRound || !state.sentFile) {
    const error = oldRound === null ? new AppError('not_found') : source.error;
    return <PendingText source={{ ...source, error }} />;
  }
  if (oldRound.file.sha256 === state.sentFile.sha256) {
    return (
      <ScreenBody isScrollable>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('fileText.changes.sameFileTitle')}
          message={t('fileText.changes.sameFileMessage', { round })}
        />
      </ScreenBody>
    );
  }
  if (!oldRound.readerIds.includes(userId)) {
    return (
      <ScreenBody isScrollable>
        <EmptyState
          icon="lock-closed-outline"
          title={t('fileText.changes.closedRoundTitle', { round })}
          message={t('viewer.file.closedRoundMessage')}
        />
      </ScreenBody>
    );
  }
  return (
    <ChangeList
      oldRound={oldRound}
      newRoundNumber={state.round}
      newSha256={state.sentFile.sha256}
    />
  );
}
