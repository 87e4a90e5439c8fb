import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParticipantPickerSheet } from './ParticipantPickerSheet';
import type { PlanParticipant } from '../../../core/engine/planEditing';
import { type RouteRole, routeRoleSchema } from '../../../core/schemas/route';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface AddParticipantButtonsProps {
  excludedUserIds: string[];
  onAdd: (participant: PlanParticipant) => void;
}

export function AddParticipantButtons({ excludedUserIds, onAdd }: AddParticipantButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pickedRole, setPickedRole] = useState<RouteRole | null>(null);

  return (
    <View style={styles.buttons}>
      {routeRoleSchema.options.map((role) => (
        <Button
          key={role}
          label={t(`common.role.${role}`)}
          aria-label={t(`route.addRole.${role}`)}
          icon="add"
          variant="text"
          isCompact
          needsConnection
          onPress={() => setPickedRole(role)}
          style={styles.button}
        />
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
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  button: { flexGrow: 1 },
}));
