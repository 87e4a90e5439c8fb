import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from './DayHeading';
import { NoticeCard } from './NoticeCard';
import { ShareWithRequesterButton } from './ShareWithRequesterButton';
import { queryNotices, queryUnreadNotices } from '../../../core/queries/notices';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { PagedList } from '../../components/PagedList';
import { PillGroup } from '../../components/PillGroup';
import { SPACE } from '../../constants/theme';
import { useMarkAllRead } from '../../hooks/notices/useNoticeActions';
import { useLiveList } from '../../hooks/useLiveList';
import { useNow } from '../../hooks/useNow';
import { useMemberScope, useMembership } from '../../hooks/useSession';
import { useUnreadBadge } from '../../hooks/useUnreadBadge';
import type { TabParams } from '../../navigation/types';

const QUERY_BUILDERS = { all: queryNotices, unread: queryUnreadNotices };
type NoticeFilter = keyof typeof QUERY_BUILDERS;

export function NoticesScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Notices'>) {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const filter = route.params?.filter === 'unread' ? 'unread' : 'all';
  const notices = useLiveList(QUERY_BUILDERS[filter](useMemberScope()), { keepOffline: true });
  const unreadBadge = useUnreadBadge();
  const markAllRead = useMarkAllRead();
  const now = useNow();

  const header = (
    <View style={styles.header}>
      <View style={styles.toolbar}>
        <PillGroup<NoticeFilter>
          label={t('notices.filter.label')}
          options={[
            { value: 'all', label: t('notices.filter.all') },
            { value: 'unread', label: t('notices.filter.unread'), count: unreadBadge ?? undefined },
          ]}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
        {unreadBadge !== null && (
          <Button
            label={t('notices.markAllRead')}
            variant="text"
            isCompact
            needsConnection
            isBusy={markAllRead.isBusy}
            onPress={markAllRead.run}
          />
        )}
      </View>
      <ActionError action={markAllRead} />
    </View>
  );

  return (
    <HeroScreen title={t('common.tabs.Notices')} subtitle={workspaceName} isScrollable={false}>
      <PagedList
        source={notices}
        header={header}
        rowGap={SPACE.sm}
        renderItem={(notice, index) => (
          <View testID="notice">
            <DayHeading
              time={notice.createdAt}
              previousTime={notices.data?.[index - 1]?.createdAt}
              now={now}
            />
            <NoticeCard notice={notice} now={now} />
            {notice.type === 'access_requested' && notice.readAt === null && (
              <ShareWithRequesterButton key={notice.id} notice={notice} />
            )}
          </View>
        )}
        empty={
          <EmptyState
            icon={filter === 'all' ? 'notifications-outline' : 'checkmark-done-outline'}
            title={t(`notices.empty.${filter}.title`)}
            message={t(`notices.empty.${filter}.message`)}
          >
            <Button
              label={t('notices.openInbox')}
              variant="secondary"
              onPress={() => navigation.navigate('Inbox')}
            />
          </EmptyState>
        }
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
