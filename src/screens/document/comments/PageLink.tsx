import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getVisibleFile } from '../../../../core/engine/selectors';
import { type Comment, type DocumentState, getRoundId } from '../../../../core/schemas/document';
import type { FileInfo } from '../../../../core/schemas/file';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { useMemberScope } from '../../../hooks/useSession';

interface PageLinkProps {
  state: DocumentState;
  comment: Comment;
  pageNumber: number;
  onGoToPage: (pageNumber: number) => void;
}

/** Leads to a comment's page in the file that its author saw, which may since have been replaced. */
export function PageLink(props: PageLinkProps) {
  const { state, comment } = props;
  // A draft's file is sent as round 1.
  const round = Math.max(comment.round, 1);
  return round < state.round ? (
    <EarlierRoundPageLink {...props} round={round} />
  ) : (
    <RoundPageLink {...props} round={round} roundFile={state.sentFile ?? state.file} />
  );
}

function EarlierRoundPageLink(props: PageLinkProps & { round: number }) {
  const { userId } = useMemberScope();
  const { data: record } = useLiveRecord('rounds', getRoundId(props.state.id, props.round));
  if (!record) return null;
  return (
    <RoundPageLink {...props} roundFile={record.readerIds.includes(userId) ? record.file : null} />
  );
}

interface RoundPageLinkProps extends PageLinkProps {
  round: number;
  /** Null if the user may not open it. */
  roundFile: FileInfo | null;
}

function RoundPageLink({
  state,
  comment,
  pageNumber,
  round,
  roundFile,
  onGoToPage,
}: RoundPageLinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const linkedSha256 = comment.sha256 ?? roundFile?.sha256;
  const isInViewer = linkedSha256 === getVisibleFile(state, userId)?.sha256;
  const isInRoundFile = roundFile !== null && linkedSha256 === roundFile.sha256;

  function openPage(): void {
    if (isInViewer) onGoToPage(pageNumber);
    else navigation.navigate('File', { documentId: state.id, round, page: pageNumber });
  }

  if (!isInViewer && !isInRoundFile)
    return (
      <AppText variant="small" isSecondary>
        {t('document.comments.pageOfOtherFile', { pageNumber })}
      </AppText>
    );
  return (
    <Button
      label={t(`document.comments.${isInViewer ? 'goToPage' : 'goToRoundPage'}`, {
        pageNumber,
        round,
      })}
      icon="document-text-outline"
      variant="secondary"
      isCompact
      onPress={openPage}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
