import { useTranslation } from 'react-i18next';

import { StatusNote } from './StatusNote';
import { type DocumentState, getRoundId } from '../../../../core/schemas/document';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { useMemberScope } from '../../../hooks/useSession';
import { formatName } from '../../../utils/formatNames';

/** Tells a reviewer what was asked in the previous round, and whether the file has changed since. */
export function PreviousRoundNote({
  state,
  onPress,
}: {
  state: DocumentState;
  /** Not called when the user can compare the two files: a press then opens What changed. */
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const { data: previousRound } = useLiveRecord('rounds', getRoundId(state.id, state.round - 1));
  if (!previousRound) return null;

  const { cause, person, comment } = previousRound.interruption;
  const isSameFile = previousRound.file.sha256 === state.sentFile?.sha256;
  const canCompare = !isSameFile && previousRound.readerIds.includes(userId);
  const openChanges = () => navigation.navigate('Changes', { documentId: state.id });
  const name = formatName(t, person);
  const outcome = t(`document.interruption.${cause}`, { name });
  return (
    <StatusNote
      tone="primary"
      title={t(isSameFile ? 'document.rounds.withSameFile' : 'document.rounds.withNewFile', {
        round: state.round,
      })}
      text={comment === null ? outcome : t('document.rounds.reason', { name, comment })}
      actionLabel={canCompare ? t('fileText.changes.compare') : undefined}
      icon="chevron-forward"
      onPress={canCompare ? openChanges : onPress}
    />
  );
}
