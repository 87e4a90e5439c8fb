import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPlanParticipants } from '../../../core/engine/planEditing';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';
import type { MembersById } from '../../hooks/route/useMembersById';
import { formatName } from '../../utils/formatNames';

const NAME_SEPARATORS = { sequential: ' → ', parallel: ' + ' };

interface SavedRouteRowProps {
  route: SavedRoute;
  members: MembersById;
  onPress: () => void;
}

export function SavedRouteRow({
  route: { name, kind, steps, isShared, userId: ownerId },
  members,
  onPress,
}: SavedRouteRowProps) {
  const { t } = useTranslation();
  const hasFormerMember = listPlanParticipants(steps).some(({ userId }) => !members.has(userId));
  const summary = steps
    .map(({ mode, participants }) =>
      participants
        .map(({ userId }) => members.get(userId))
        .map((member) => (member ? formatName(t, member) : t('route.formerMember')))
        .join(NAME_SEPARATORS[mode]),
    )
    .join(NAME_SEPARATORS.sequential);

  return (
    <Touchable needsConnection onPress={onPress} style={styles.row}>
      <IconTile icon={name === null ? 'refresh-outline' : 'bookmark-outline'} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {name ?? t('route.saved.lastUsed', { kind: t(`common.kind.${kind}`) })}
        </AppText>
        {isShared && (
          <AppText variant="badge" isSecondary>
            {t('continuity.teamRoute.by', {
              name: members.get(ownerId)?.fullName ?? t('route.formerMember'),
            })}
          </AppText>
        )}
        <AppText variant="small" isSecondary numberOfLines={2}>
          {summary}
        </AppText>
        {hasFormerMember && (
          <View style={styles.warning}>
            <Chip tone="warning" icon="warning-outline" label={t('route.saved.hasFormerMember')} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
  warning: { flexDirection: 'row', marginTop: SPACE.xs },
});
