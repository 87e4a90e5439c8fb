import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionList } from './ActionList';
import { AttentionSummary } from './AttentionSummary';
import { InboxList } from './InboxList';
import { type SentFilter, SentList } from './SentList';
import { HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { PillGroup } from '../../components/PillGroup';
import { SPACE } from '../../constants/theme';
import { INBOX_TABS, type InboxTab, useInbox } from '../../hooks/inbox/useInbox';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import type { TabParams } from '../../navigation/types';
import { formatRowCount } from '../../utils/rowCounts';

export function InboxScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Inbox'>) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { workspaceName } = useMembership();
  const isWide = useIsWide();
  const inbox = useInbox();
  const [sentFilter, setSentFilter] = useState<SentFilter>('sent');
  // The parameter comes from the URL, so it can hold anything.
  const activeTab = INBOX_TABS.find((tab) => tab === route.params?.tab) ?? 'action';

  function openTab(tab: InboxTab, filter: SentFilter = 'sent'): void {
    navigation.setParams({ tab });
    setSentFilter(filter);
  }

  const tabOptions = INBOX_TABS.map((tab) => {
    const count = inbox.counts[tab];
    return { value: tab, label: t(`inbox.tabs.${tab}`), count: count && formatRowCount(count) };
  });

  // A wide window has this button in its side rail.
  const newDocumentButton = !isWide && (
    <IconButton
      icon="add"
      variant="accent"
      label={t('common.newDocument')}
      needsConnection
      onPress={() => navigate('NewDocument')}
    />
  );

  return (
    <HeroScreen
      title={t('common.tabs.Inbox')}
      subtitle={workspaceName}
      actions={newDocumentButton}
      headerContent={<AttentionSummary inbox={inbox} onOpenTab={openTab} />}
      isScrollable={false}
    >
      <View style={styles.tabs}>
        <PillGroup
          role="tab"
          label={t('inbox.tabsLabel')}
          isDense={!isWide}
          options={tabOptions}
          value={activeTab}
          onChange={openTab}
        />
      </View>
      {activeTab === 'action' && <ActionList inbox={inbox} />}
      {activeTab === 'sent' && (
        <SentList inbox={inbox} filter={sentFilter} onFilterChange={setSentFilter} />
      )}
      {activeTab === 'watching' && <InboxList name="watching" source={inbox.lists.watching} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs } });
