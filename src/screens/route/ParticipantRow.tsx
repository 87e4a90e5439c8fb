import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type RouteRole, routeRoleSchema } from '../../../core/schemas/route';
import type { Person } from '../../../core/schemas/user';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { ROLE_ICONS } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ParticipantRowProps {
  /** Undefined for a user who has left the workspace. */
  member: Person | undefined;
  role: RouteRole;
  index: number;
  participantCount: number;
  onRoleChange: (role: RouteRole) => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** A participant of a step. A tap opens the sheet that changes their role or position. */
export function ParticipantRow({
  member,
  role,
  index,
  participantCount,
  onRoleChange,
  onMove,
  onRemove,
}: ParticipantRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const name = member?.fullName ?? t('route.formerMember');

  function selectRole(nextRole: RouteRole): void {
    setIsEditing(false);
    onRoleChange(nextRole);
  }

  function moveParticipant(targetIndex: number): void {
    setIsEditing(false);
    onMove(targetIndex);
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={[t(`common.role.${role}`), member?.position].filter(Boolean).join(' · ')}
        leading={
          member ? <Avatar name={name} /> : <IconTile icon="person-remove-outline" tone="danger" />
        }
        trailing={<Icon name="ellipsis-horizontal" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title={name} onClose={() => setIsEditing(false)}>
          <View role="radiogroup" aria-label={t('route.participant.role')} style={styles.roles}>
            {routeRoleSchema.options.map((option) => (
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
                onPress={() => selectRole(option)}
              />
            ))}
          </View>
          {participantCount > 1 && (
            <View style={styles.moves}>
              <Button
                label={t('route.participant.moveUp')}
                icon="arrow-up"
                variant="secondary"
                disabled={index === 0}
                onPress={() => moveParticipant(index - 1)}
                style={styles.move}
              />
              <Button
                label={t('route.participant.moveDown')}
                icon="arrow-down"
                variant="secondary"
                disabled={index === participantCount - 1}
                onPress={() => moveParticipant(index + 1)}
                style={styles.move}
              />
            </View>
          )}
          <Button
            label={t('route.participant.remove')}
            icon="trash-outline"
            variant="dangerText"
            onPress={onRemove}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roles: { marginHorizontal: -SPACE.lg },
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  move: { flexGrow: 1 },
});
