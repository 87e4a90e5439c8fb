import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTICE_APPEARANCE } from './noticeAppearance';
import { ACTION_NOTICE_TYPES, type Notice } from '../../../core/schemas/notice';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ELEVATION, RADIUS, SPACE } from '../../constants/theme';
import { useOpenNotice } from '../../hooks/notices/useNoticeActions';
import { useFormat } from '../../hooks/useFormat';
import { createStylesHook } from '../../hooks/useTheme';
import { formatName } from '../../utils/formatNames';

export const NoticeCard = memo(function NoticeCard({
  notice,
  now,
}: {
  notice: Notice;
  now: number;
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useFormat();
  const styles = useStyles();
  const openNotice = useOpenNotice(notice);
  const { type, detail, deadline } = notice;
  const isUnread = notice.readAt === null;

  return (
    <Card onPress={openNotice} style={[styles.card, !isUnread && styles.readCard]}>
      <IconTile {...NOTICE_APPEARANCE[type]} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="strong" numberOfLines={2} style={!isUnread && styles.readTitle}>
            {notice.documentTitle}
          </AppText>
          {isUnread && <View role="img" aria-label={t('notices.unreadMark')} style={styles.dot} />}
        </View>
        <AppText variant="small" isSecondary={!isUnread}>
          {t(`notices.type.${type}`, {
            name: formatName(t, {
              fullName: notice.actorName,
              isGuest: notice.isActorGuest,
              onBehalfOf: notice.actorOnBehalfOf,
            }),
          })}
        </AppText>
        {notice.recipientOnBehalfOf && (
          <AppText variant="small" isSecondary>
            {t('continuity.actingFor', { name: notice.recipientOnBehalfOf.fullName })}
          </AppText>
        )}
        {detail !== null && (
          <View style={styles.quote}>
            <AppText variant="small" isSecondary numberOfLines={3}>
              {detail}
            </AppText>
          </View>
        )}
        <View style={styles.facts}>
          <AppText variant="caption" isSecondary>
            {formatRelativeTime(Math.min(notice.createdAt, now), now)}
          </AppText>
          {/* Acting marks a notice read, and its deadline may then no longer apply. */}
          {isUnread && deadline !== null && ACTION_NOTICE_TYPES.includes(type) && (
            <AppText variant="badge" isSecondary>
              {t('notices.deadline', { time: formatDateTime(deadline) })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', padding: SPACE.md },
  readCard: ELEVATION.low,
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  readTitle: { fontWeight: '500' },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  quote: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceVariant,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    marginTop: SPACE.xs,
  },
}));
