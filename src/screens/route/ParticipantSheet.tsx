import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type RouteRole, routeRoleSchema } from '../../../core/schemas/route';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { ROLE_ICONS } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ParticipantSheetProps {
  name: string;
  role: RouteRole;
  isGuest: boolean;
  index: number;
  participantCount: number;
  onRoleChange: (role: RouteRole) => void;
  onMove: (targetIndex: number) => void;
  onReplace: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ParticipantSheet({
  name,
  role,
  isGuest,
  index,
  participantCount,
  onRoleChange,
  onMove,
  onReplace,
  onRemove,
  onClose,
}: ParticipantSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const roles = routeRoleSchema.options.filter((option) => !isGuest || option !== 'observer');

  return (
    <Sheet title={name} onClose={onClose}>
      <View role="radiogroup" aria-label={t('route.participant.role')} style={styles.roles}>
        {roles.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === role}
            icon={ROLE_ICONS[option]}
            title={t(`common.role.${option}`)}
            subtitle={t(`route.roleHint.${option}`)}
            trailing={
              <Icon
                name={option === role ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={colors.primary}
              />
            }
            needsConnection
            onPress={() => onRoleChange(option)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {participantCount > 1 && (
          <View style={styles.moves}>
            <Button
              label={t('route.participant.moveUp')}
              icon="arrow-up"
              variant="secondary"
              disabled={index === 0}
              needsConnection
              onPress={() => onMove(index - 1)}
              style={styles.move}
            />
            <Button
              label={t('route.participant.moveDown')}
              icon="arrow-down"
              variant="secondary"
              disabled={index === participantCount - 1}
              needsConnection
              onPress={() => onMove(index + 1)}
              style={styles.move}
            />
          </View>
        )}
        <Button
          label={t('route.participant.replace')}
          icon="swap-horizontal"
          variant="secondary"
          needsConnection
          onPress={onReplace}
        />
        <Button
          label={t('route.participant.remove')}
          icon="trash-outline"
          variant="dangerText"
          needsConnection
          onPress={onRemove}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  roles: { marginHorizontal: -SPACE.lg },
  buttons: { gap: SPACE.sm },
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  move: { flexGrow: 1 },
});
