import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteRole } from '../../../../core/schemas/route';
import type { Person } from '../../../../core/schemas/user';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { formatName } from '../../../utils/formatNames';

interface TimelinePersonProps {
  person: Person;
  role: RouteRole | 'initiator';
  actedAt: number | null;
  /** Shown before the time. */
  children?: ReactNode;
}

export function TimelinePerson({ person, role, actedAt, children }: TimelinePersonProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <View style={styles.person}>
      <Avatar name={person.fullName} size={36} />
      <View style={styles.text}>
        <AppText variant="strong">{formatName(t, person)}</AppText>
        <AppText variant="small" isSecondary>
          {[t(`common.role.${role}`), person.position].filter(Boolean).join(' · ')}
        </AppText>
        <View style={styles.outcome}>
          {children}
          {actedAt !== null && (
            <AppText variant="caption" isSecondary>
              {formatDateTime(actedAt)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
