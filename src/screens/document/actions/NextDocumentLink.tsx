import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { queryPendingDocuments } from '../../../../core/queries/inbox';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberScope } from '../../../hooks/useSession';
import { useTheme } from '../../../hooks/useTheme';

/** Leads to the most urgent other document that needs the user, or back to the Inbox. */
export function NextDocumentLink({ currentDocumentId }: { currentDocumentId: string }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { data: rows } = useLiveList(queryPendingDocuments(useMemberScope()), { pageSize: 2 });
  if (!rows) return null;

  const nextRow = rows.find(({ id }) => id !== currentDocumentId);
  const { text, fill } = nextRow ? tones.info : tones.success;

  function openNext(): void {
    if (nextRow) navigation.replace('Document', { documentId: nextRow.id });
    else navigation.popTo('Tabs', { screen: 'Inbox' });
  }

  return (
    <Touchable onPress={openNext} style={[styles.link, { backgroundColor: fill }]}>
      <View style={styles.text}>
        <AppText variant="caption" color={text}>
          {t(nextRow ? 'document.next.label' : 'document.next.none')}
        </AppText>
        <AppText variant="strong" color={text} numberOfLines={1}>
          {nextRow?.title ?? t('document.backToInbox')}
        </AppText>
      </View>
      <Icon name="arrow-forward" color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
});
