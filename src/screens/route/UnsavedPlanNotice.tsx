import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../../core/engine/planEditing';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SPACE } from '../../constants/theme';
import type { StoredPlan } from '../../hooks/route/useStoredPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface UnsavedPlanNoticeProps {
  stored: StoredPlan;
  onSave: (plan: Plan) => void;
}

/** Why the last edit is not stored: a failed save with Retry, or a conflict with a choice of version. */
export function UnsavedPlanNotice({ stored, onSave }: UnsavedPlanNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { plan, saveError, conflictingPlan, discardEdit } = stored;
  const title = t('route.unsaved.title');
  useAnnouncement(title);

  return (
    <Callout
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={conflictingPlan ? t('route.unsaved.conflict') : getErrorMessage(saveError)}
    >
      <View style={styles.buttons}>
        {conflictingPlan ? (
          <>
            <Button label={t('route.unsaved.keepStored')} isCompact onPress={discardEdit} />
            <Button
              label={t('route.unsaved.restoreMine')}
              variant="dangerText"
              isCompact
              needsConnection
              onPress={() => onSave(conflictingPlan)}
            />
          </>
        ) : (
          <Button
            label={t('common.retry')}
            icon="refresh"
            isCompact
            needsConnection
            onPress={() => onSave(plan)}
          />
        )}
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
