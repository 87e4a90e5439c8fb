import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AuditEvent } from '../../../../core/schemas/auditEvent';
import { AppText } from '../../../components/AppText';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatName } from '../../../utils/formatNames';

/** The name and time of each view in a folded run. */
export function ViewList({ events }: { events: AuditEvent[] }) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {events.map(({ id, userName, isGuest, at }) => (
        <View key={id} accessible role="listitem">
          <AppText variant="small">{formatName(t, { fullName: userName, isGuest })}</AppText>
          <AppText variant="caption" isSecondary>
            {formatZonedDateTime(at)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACE.sm, paddingLeft: SPACE.md, borderLeftWidth: 2, borderColor: colors.outline },
}));
