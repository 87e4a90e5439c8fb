import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAccessRequests } from '../../../../core/engine/accessRequests';
import type { DocumentState } from '../../../../core/schemas/document';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { SPACE } from '../../../constants/theme';
import { useCall } from '../../../hooks/useCall';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { showToast } from '../../../stores/toastStore';

/** The oldest unanswered request for access, for the document's owner. */
export function AccessRequestNote({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const onError = useErrorToast();
  const share = useCall('shareDocument', {
    onSuccess: () => showToast(t('continuity.access.shared')),
    onError,
  });
  const decline = useCall('declineAccess', { onError });
  const [requester, ...laterRequesters] = listAccessRequests(state);
  if (!requester) return null;
  const input = { documentId: state.id, userId: requester.userId };
  const requestCount = laterRequesters.length;

  return (
    <Callout
      icon="key-outline"
      title={t('continuity.access.requestedBy', { name: requester.fullName })}
      message={requestCount > 0 ? t('continuity.access.moreRequests', { requestCount }) : null}
    >
      <View style={styles.buttons}>
        <Button
          label={t('continuity.access.share')}
          isCompact
          needsConnection
          disabled={decline.isBusy}
          isBusy={share.isBusy}
          onPress={() => share.run(input)}
        />
        <Button
          label={t('continuity.access.decline')}
          variant="text"
          isCompact
          needsConnection
          disabled={share.isBusy}
          isBusy={decline.isBusy}
          onPress={() => decline.run(input)}
        />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingTop: SPACE.xs },
});
