import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HashText } from '../../components/HashText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Appearance } from '../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../constants/theme';
import type { BatchItem } from '../../hooks/signing/useBatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

/** The status moves below a title that would be narrower than this. */
const TITLE_MIN_WIDTH = 160;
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

export const BatchRow = memo(function BatchRow({ item }: { item: BatchItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { row, action, status, error } = item;
  const appearance = status === 'queued' ? ACTION_APPEARANCE[action] : RESULT_APPEARANCE[status];

  return (
    <Touchable
      onPress={() => navigation.navigate('File', { documentId: row.id })}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={styles.titleAndStatus}>
          <AppText
            variant="strong"
            numberOfLines={3}
            style={[styles.title, { flexBasis: TITLE_MIN_WIDTH * fontScale }]}
          >
            {row.title}
          </AppText>
          <Chip {...appearance} label={t(`signing.batch.status.${action}.${status}`)} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      {row.sha256 !== null && <HashText hash={row.sha256} />}
      {error !== undefined && (
        <AppText variant="small" color={colors.danger}>
          {getErrorMessage(error)}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  titleAndStatus: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  title: { flexGrow: 1 },
}));
