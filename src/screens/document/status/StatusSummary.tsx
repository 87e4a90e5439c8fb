import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessRequestNote } from './AccessRequestNote';
import { FileChangedBanner } from './FileChangedBanner';
import { MessageNote } from './MessageNote';
import { PreviousRoundNote } from './PreviousRoundNote';
import { ReasonNote } from './ReasonNote';
import { StatusLine } from './StatusLine';
import {
  findPendingParticipant,
  getVisibleFile,
  isAwaitingAction,
} from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { StaleWarning } from '../../../components/StaleWarning';
import { SPACE } from '../../../constants/theme';
import { useMembership } from '../../../hooks/useSession';

/** What a reader must know before the first page: the status, and whatever has gone wrong. */
export function StatusSummary({
  state,
  isStale,
  isFileChanged,
  onOpenRounds,
}: {
  state: DocumentState;
  isStale: boolean;
  isFileChanged: boolean;
  onOpenRounds: () => void;
}) {
  const { t } = useTranslation();
  const { userId, isGuest } = useMembership();
  const { interruption, message } = state;
  const fileId = getVisibleFile(state, userId)?.fileId;
  const isUnsentReplacement = state.sentFile !== null && fileId !== state.sentFile.fileId;

  return (
    <View role="region" aria-label={t('document.status.label')} style={styles.summary}>
      {isFileChanged && <FileChangedBanner state={state} />}
      {isStale && <StaleWarning message={t('list.staleDocument')} />}
      <StatusLine state={state} />
      {interruption && !isGuest && (
        <ReasonNote
          status={state.status}
          reason={interruption.comment ?? t('document.status.needsNewRoute')}
        />
      )}
      {userId === state.initiator.userId && <AccessRequestNote state={state} />}
      {isUnsentReplacement && <Callout message={t('document.status.unsentReplacement')} />}
      {message !== null && findPendingParticipant(state, userId) && (
        <MessageNote senderName={state.sender.fullName} message={message} />
      )}
      {state.round > 1 && isAwaitingAction(state) && !isGuest && (
        <PreviousRoundNote state={state} onPress={onOpenRounds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
