import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ShortHash } from './ShortHash';
import { SigningFacts } from './SigningFacts';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Appearance } from '../../constants/documentAppearance';
import { LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import type { BatchItem } from '../../hooks/signing/useBatch';
import { useBatchItemState } from '../../hooks/signing/useBatchItemState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMemberScope } from '../../hooks/useSession';
import { createStylesHook } from '../../hooks/useTheme';
import { describeEndedTurn } from '../document/actions/describeEndedTurn';

/** The status moves below a title that would be narrower than this, and the hash below the facts. */
const TEXT_MIN_WIDTH = 160;
const ACTION_ROLES = { approve: 'coordinator', sign: 'signer' } as const;
const ACTION_APPEARANCE: Record<BatchItem['action'], Appearance> = {
  approve: { tone: 'info', icon: 'checkmark-circle-outline' },
  sign: { tone: 'violet', icon: 'finger-print-outline' },
};
const RESULT_APPEARANCE: Record<Exclude<BatchItem['status'], 'queued'>, Appearance> = {
  running: { tone: 'neutral', icon: 'sync-outline' },
  succeeded: { tone: 'success', icon: 'checkmark-done-outline' },
  unconfirmed: { tone: 'warning', icon: 'help-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};
const SKIPPED_APPEARANCE: Appearance = { tone: 'warning', icon: 'information-circle-outline' };

export const BatchRow = memo(function BatchRow({ item }: { item: BatchItem }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const getErrorMessage = useErrorMessage();
  const { data: state, isFetching } = useBatchItemState(item);
  const { row, action, status, error } = item;
  const textStyle = [styles.text, { flexBasis: TEXT_MIN_WIDTH * fontScale }];
  const endedTurn =
    status === 'failed' && state
      ? describeEndedTurn(t, state, { userId, round: row.round, role: ACTION_ROLES[action] })
      : null;
  const statusAppearance =
    status === 'queued' ? ACTION_APPEARANCE[action] : RESULT_APPEARANCE[status];
  const appearance = endedTurn ? SKIPPED_APPEARANCE : statusAppearance;

  return (
    <View role="listitem" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('File', { documentId: row.id })}
        style={styles.heading}
      >
        <View style={[styles.columns, styles.titleAndStatus]}>
          <AppText variant="strong" numberOfLines={3} style={textStyle}>
            {row.title}
          </AppText>
          <Chip
            {...appearance}
            label={t(
              endedTurn ? 'signing.batch.skipped' : `signing.batch.status.${action}.${status}`,
            )}
          />
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      <View style={styles.body}>
        {error !== undefined && !isFetching && (
          <Callout {...appearance} {...(endedTurn ?? { message: getErrorMessage(error) })} />
        )}
        <View style={styles.columns}>
          <View style={textStyle}>
            <SigningFacts
              counterparty={row.counterparty}
              senderName={row.initiatorName}
              steps={state?.round === row.round ? state.steps : undefined}
            />
          </View>
          {row.sha256 !== null && <ShortHash hash={row.sha256} />}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { overflow: 'hidden', borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.outline },
  heading: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  titleAndStatus: { flex: 1 },
  body: { gap: SPACE.sm, padding: SPACE.md, paddingTop: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  text: { flexGrow: 1, flexShrink: 1 },
}));
