import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParticipantPickerSheet } from './ParticipantPickerSheet';
import type { PlanParticipant } from '../../../core/engine/planEditing';
import { type RouteRole, routeRoleSchema } from '../../../core/schemas/route';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

interface AddParticipantButtonsProps {
  excludedUserIds: string[];
  onAdd: (participant: PlanParticipant) => void;
}

export function AddParticipantButtons({ excludedUserIds, onAdd }: AddParticipantButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [pickedRole, setPickedRole] = useState<RouteRole | null>(null);

  return (
    <View style={styles.buttons}>
      {routeRoleSchema.options.map((role) => (
        <Touchable
          key={role}
          aria-label={t(`route.addRole.${role}`)}
          needsConnection
          onPress={() => setPickedRole(role)}
          style={styles.button}
        >
          <Icon name="add-circle-outline" size={16} color={colors.primary} />
          <AppText variant="label" color={colors.primary}>
            {t(`common.role.${role}`)}
          </AppText>
        </Touchable>
      ))}
      {pickedRole && (
        <ParticipantPickerSheet
          role={pickedRole}
          title={t(`route.addRole.${pickedRole}`)}
          description={t(`route.roleHint.${pickedRole}`)}
          excludedUserIds={excludedUserIds}
          onPick={({ userId }) => {
            setPickedRole(null);
            onAdd({ userId, role: pickedRole });
          }}
          onClose={() => setPickedRole(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  // With each icon beside its label, the three Russian labels would not fit a phone's width.
  button: {
    flexGrow: 1,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
  },
}));
