import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageLink } from './PageLink';
import type { Comment, DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { formatName } from '../../../utils/formatNames';

interface CommentCardProps {
  comment: Comment;
  state: DocumentState;
  onGoToPage: (pageNumber: number) => void;
}

export function CommentCard({ comment, state, onGoToPage }: CommentCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { fullName, createdAt, round, page, text } = comment;
  const isFromEarlierRound = round > 0 && round < state.round;
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={fullName} size={36} />
        <View style={styles.author}>
          <AppText variant="label">{formatName(t, comment)}</AppText>
          <AppText variant="caption" isSecondary>
            {formatDateTime(createdAt)}
            {isFromEarlierRound && ` · ${t('document.rounds.title', { round })}`}
          </AppText>
        </View>
      </View>
      <AppText selectable>{text}</AppText>
      {page !== null && (
        <PageLink state={state} comment={comment} pageNumber={page} onGoToPage={onGoToPage} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  author: { flex: 1 },
});
