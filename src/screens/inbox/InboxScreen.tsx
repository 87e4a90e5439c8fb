import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionEmptyState } from './ActionEmptyState';
import { AttentionSummary } from './AttentionSummary';
import { InboxActions } from './InboxActions';
import { InboxList } from './InboxList';
import { InboxPager } from './InboxPager';
import { type InboxView, inboxViewSchema } from './inboxView';
import { SelectionBar } from './SelectionBar';
import { SentList } from './SentList';
import type { DocumentRow } from '../../../core/schemas/document';
import { DocumentList } from '../../components/DocumentList';
import { HeroScreen } from '../../components/HeroScreen';
import { PillGroup } from '../../components/PillGroup';
import { SPACE } from '../../constants/theme';
import { useBatchSelection } from '../../hooks/inbox/useBatchSelection';
import { INBOX_TABS, useInbox } from '../../hooks/inbox/useInbox';
import { useIsWide } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import type { TabParams } from '../../navigation/types';
import { formatRowCount } from '../../utils/rowCounts';
import { BatchSheet } from '../signing/BatchSheet';

export function InboxScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Inbox'>) {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const isWide = useIsWide();
  const inbox = useInbox();
  const { lists, counts } = inbox;
  const selection = useBatchSelection(lists.action);
  // A copy, because each row leaves the live list as soon as it has been acted on.
  const [batchRows, setBatchRows] = useState<DocumentRow[] | null>(null);
  const view = inboxViewSchema.parse(route.params ?? {});
  const { tab: activeTab = 'action', filter: sentFilter = 'sent', urgency } = view;
  const canSelect = !urgency && activeTab === 'action' && Boolean(lists.action.data?.length);

  function changeView(changes: InboxView): void {
    selection.endSelection();
    navigation.setParams({ urgency: undefined, ...changes });
  }

  function closeBatch(): void {
    setBatchRows(null);
    if (selection.selectedRows.length === 0) selection.endSelection();
  }

  const tabOptions = INBOX_TABS.map((tab) => ({
    value: tab,
    label: t(`inbox.tabs.${tab}`),
    count: counts[tab]?.value ? formatRowCount(counts[tab]) : undefined,
  }));

  const pages = {
    action: (
      <DocumentList
        source={lists.action}
        selection={selection}
        empty={<ActionEmptyState lists={lists} />}
      />
    ),
    sent: (
      <SentList
        inbox={inbox}
        filter={sentFilter}
        onFilterChange={(filter) => changeView({ filter })}
      />
    ),
    watching: <InboxList name="watching" source={lists.watching} />,
  };

  return (
    <HeroScreen
      title={t('common.tabs.Inbox')}
      subtitle={workspaceName}
      actions={
        <InboxActions
          onStartSelection={canSelect && !selection.isActive ? selection.selectNone : undefined}
        />
      }
      summary={<AttentionSummary counts={counts} urgency={urgency} onViewChange={changeView} />}
      listKey={JSON.stringify(view)}
      isScrollable={false}
    >
      <View style={styles.toolbar}>
        {selection.isActive ? (
          <SelectionBar
            selection={selection}
            onConfirm={() => setBatchRows(selection.selectedRows)}
          />
        ) : (
          <PillGroup<InboxView['tab']>
            role="tab"
            label={t('inbox.tabsLabel')}
            isDense={!isWide}
            options={tabOptions}
            value={urgency ? undefined : activeTab}
            onChange={(tab) => changeView({ tab })}
          />
        )}
      </View>
      {urgency ? (
        <InboxList key={urgency} name={urgency} source={lists[urgency]} />
      ) : (
        <InboxPager
          activeTab={activeTab}
          onTabChange={(tab) => changeView({ tab })}
          isSwipeEnabled={!selection.isActive}
          pages={pages}
        />
      )}
      {batchRows && <BatchSheet rows={batchRows} onClose={closeBatch} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingTop: SPACE.md, paddingBottom: SPACE.xs } });
