import { useTranslation } from 'react-i18next';

import { StackItemList } from './StackItemList';
import { Callout } from '../../components/Callout';
import { FooterButton } from '../../components/FooterButton';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StackItem } from '../../services/stackService';

/** The end of a stack, in which each document is sent or its file was refused. */
export function StackResult({ items, summary }: { items: StackItem[]; summary: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isComplete = items.every(({ status }) => status === 'sent');
  const showSentList = () => navigation.popTo('Tabs', { screen: 'Inbox', params: { tab: 'sent' } });
  useAnnouncement(summary);

  return (
    <Screen
      title={t('compose.stack.title', { count: items.length })}
      footer={<FooterButton label={t('common.done')} onPress={showSentList} />}
    >
      <Callout
        tone={isComplete ? 'success' : 'warning'}
        icon={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
        title={summary}
      />
      <StackItemList items={items} />
    </Screen>
  );
}
