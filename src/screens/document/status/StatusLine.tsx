import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeProgress } from './describeProgress';
import { StatusTimes } from './StatusTimes';
import { getContributorIds } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Chip, StatusChip } from '../../../components/Chip';
import { FilingChip } from '../../../components/FilingChip';
import { ROLE_ICONS } from '../../../constants/documentAppearance';
import { SPACE } from '../../../constants/theme';
import { useMembership } from '../../../hooks/useSession';

/** With less room than this beside the chips, the text wraps below them. */
const TEXT_MIN_WIDTH = 140;

export function StatusLine({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { userId, isGuest } = useMembership();
  return (
    <View style={styles.line}>
      <StatusChip status={state.status} />
      {state.isConfidential && (
        <Chip icon="lock-closed-outline" label={t('guests.confidential.label')} />
      )}
      {state.isArchived && <Chip icon="archive-outline" label={t('document.status.archived')} />}
      {state.filingStatus && <FilingChip status={state.filingStatus} />}
      {!isGuest && !getContributorIds(state).includes(userId) && (
        <Chip icon={ROLE_ICONS.observer} label={t('document.status.readOnly')} />
      )}
      <View style={[styles.text, { flexBasis: TEXT_MIN_WIDTH * fontScale }]}>
        <AppText variant="label">{describeProgress(t, state, userId)}</AppText>
        {state.status !== 'draft' && <StatusTimes state={state} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
