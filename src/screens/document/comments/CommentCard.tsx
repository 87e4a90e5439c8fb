import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

interface CommentCardProps {
  comment: Comment;
  currentRound: number;
  onGoToPage: (pageNumber: number) => void;
}

export function CommentCard({ comment, currentRound, onGoToPage }: CommentCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { fullName, createdAt, round, page, text } = comment;
  const isFromEarlierRound = round > 0 && round < currentRound;
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={fullName} size={36} />
        <View style={styles.author}>
          <AppText variant="label">{fullName}</AppText>
          <AppText variant="caption" isSecondary>
            {formatDateTime(createdAt)}
            {isFromEarlierRound && ` · ${t('document.rounds.title', { round })}`}
          </AppText>
        </View>
      </View>
      <AppText selectable>{text}</AppText>
      {page !== null && (
        <Button
          label={t('document.comments.goToPage', { pageNumber: page })}
          icon="document-text-outline"
          variant="secondary"
          isCompact
          onPress={() => onGoToPage(page)}
          style={styles.pageButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  author: { flex: 1 },
  pageButton: { alignSelf: 'flex-start' },
});
