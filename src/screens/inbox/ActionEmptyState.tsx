import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstRunGuide } from './FirstRunGuide';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/theme';
import type { Inbox } from '../../hooks/inbox/useInbox';

/** Until the user has sent or received a document, the message is compact and the first-run guide follows it. */
export function ActionEmptyState({ lists: { sent, watching } }: Pick<Inbox, 'lists'>) {
  const { t } = useTranslation();
  if ([sent, watching].some(({ data, error }) => !data && !error)) return <Skeleton />;

  const title = t('inbox.empty.action.title');
  const message = t('inbox.empty.action.message');
  const hasOnlyDrafts = !sent.hasMore && sent.data?.every(({ status }) => status === 'draft');
  const isFirstRun = hasOnlyDrafts && watching.data?.length === 0;
  if (!isFirstRun)
    return <EmptyState icon="checkmark-done" tone="success" title={title} message={message} />;

  return (
    <View style={styles.column}>
      <Card isList>
        <ListRow icon="checkmark-done" tone="success" title={title} subtitle={message} />
      </Card>
      <FirstRunGuide draftId={sent.data?.find(({ fileId }) => fileId !== null)?.id} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACE.gutter } });
