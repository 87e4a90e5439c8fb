import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddParticipantButtons } from './AddParticipantButtons';
import { ParticipantRow } from './ParticipantRow';
import {
  moveItem,
  type PlanParticipant,
  type PlanStep,
  removeItem,
  replaceItem,
} from '../../../core/engine/planEditing';
import type { RouteError } from '../../../core/engine/routeValidation';
import { getUniqueUserIds } from '../../../core/engine/selectors';
import { stepModeSchema } from '../../../core/schemas/route';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { PillGroup } from '../../components/PillGroup';
import { LAYOUT, SPACE } from '../../constants/theme';
import type { ActiveMembers } from '../../hooks/route/useActiveMembers';

interface StepCardProps {
  step: PlanStep;
  stepIndex: number;
  stepCount: number;
  members: ActiveMembers;
  errors: RouteError[];
  onChange: (step: PlanStep) => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function StepCard({
  step,
  stepIndex,
  stepCount,
  members,
  errors,
  onChange,
  onMove,
  onRemove,
}: StepCardProps) {
  const { t } = useTranslation();
  const { mode, participants } = step;
  const stepNumber = stepIndex + 1;
  const title = t('route.step.title', { stepNumber });
  const setParticipants = (next: PlanParticipant[]) => onChange({ mode, participants: next });

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {stepCount > 1 && (
          <>
            <IconButton
              icon="arrow-up"
              label={t('route.step.moveUp', { stepNumber })}
              disabled={stepIndex === 0}
              onPress={() => onMove(stepIndex - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('route.step.moveDown', { stepNumber })}
              disabled={stepNumber === stepCount}
              onPress={() => onMove(stepIndex + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={t('route.step.remove', { stepNumber })}
              variant="dangerText"
              onPress={onRemove}
            />
          </>
        )}
      </View>
      <View style={styles.mode}>
        <PillGroup
          label={t('route.mode.label')}
          options={stepModeSchema.options.map((value) => ({
            value,
            label: t(`route.mode.${value}`),
          }))}
          value={mode}
          onChange={(nextMode) => onChange({ mode: nextMode, participants })}
        />
        <AppText variant="caption" isSecondary>
          {t(`route.modeHint.${mode}`)}
        </AppText>
      </View>
      {participants.length > 0 && (
        <View style={styles.participants}>
          {participants.map((participant, index) => (
            <ParticipantRow
              key={participant.userId}
              member={members.get(participant.userId)}
              role={participant.role}
              index={index}
              participantCount={participants.length}
              onRoleChange={(role) =>
                setParticipants(replaceItem(participants, index, { ...participant, role }))
              }
              onMove={(targetIndex) => setParticipants(moveItem(participants, index, targetIndex))}
              onRemove={() => setParticipants(removeItem(participants, index))}
            />
          ))}
        </View>
      )}
      <AddParticipantButtons
        excludedUserIds={getUniqueUserIds(participants)}
        onAdd={(participant) => setParticipants([...participants, participant])}
      />
      {errors.map(({ code }) => (
        <FieldError key={code} message={t(`errors.${code}`)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.sm,
    marginRight: -SPACE.sm,
  },
  title: { flex: 1 },
  mode: { gap: SPACE.sm },
  participants: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
});
