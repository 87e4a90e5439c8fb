import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Notice } from '../../../core/schemas/notice';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { useRequestedShare } from '../../hooks/notices/useNoticeActions';

/** Answers an unread `access_requested` notice. Once it is read, the document shows the request. */
export function ShareWithRequesterButton({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const share = useRequestedShare(notice);
  const { documentId, actorId: userId, actorName: name } = notice;
  if (!documentId || !userId) return null;
  return (
    <Button
      label={t('continuity.access.shareWith', { name })}
      icon="person-add-outline"
      variant="secondary"
      isCompact
      needsConnection
      isBusy={share.isBusy}
      onPress={() => share.run({ documentId, userId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.xs } });
