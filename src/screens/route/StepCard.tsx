import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddParticipantButtons } from './AddParticipantButtons';
import { ParticipantRow } from './ParticipantRow';
import type { PlanParticipant, PlanStep } from '../../../core/engine/planEditing';
import type { RouteError } from '../../../core/engine/routeValidation';
import { getUniqueUserIds } from '../../../core/engine/selectors';
import { stepModeSchema } from '../../../core/schemas/route';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { SegmentedButtons } from '../../components/SegmentedButtons';
import { LAYOUT, SPACE } from '../../constants/theme';
import type { MembersById } from '../../hooks/route/useMembersById';

interface StepCardProps {
  step: PlanStep;
  stepIndex: number;
  stepCount: number;
  members: MembersById;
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
    <Card isList role="group" aria-label={title} style={styles.card}>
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
              needsConnection
              onPress={() => onMove(stepIndex - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('route.step.moveDown', { stepNumber })}
              disabled={stepNumber === stepCount}
              needsConnection
              onPress={() => onMove(stepIndex + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={t('route.step.remove', { stepNumber })}
              variant="dangerText"
              needsConnection
              onPress={onRemove}
            />
          </>
        )}
      </View>
      {participants.length === 0 && (
        <AppText variant="small" isSecondary style={styles.note}>
          {t('route.step.emptyHint')}
        </AppText>
      )}
      {participants.length > 1 && (
        <View style={styles.mode}>
          <SegmentedButtons
            label={t('route.mode.label')}
            options={stepModeSchema.options.map((value) => ({
              value,
              label: t(`route.mode.${value}`),
            }))}
            value={mode}
            needsConnection
            onChange={(nextMode) => onChange({ mode: nextMode, participants })}
          />
          <AppText variant="caption" isSecondary>
            {t(`route.modeHint.${mode}`)}
          </AppText>
        </View>
      )}
      {participants.map((participant) => (
        <ParticipantRow
          key={participant.userId}
          participant={participant}
          participants={participants}
          members={members}
          onChange={setParticipants}
        />
      ))}
      {errors.map(({ code }) => (
        <View key={code} style={styles.note}>
          <FieldError message={t(`errors.${code}`)} />
        </View>
      ))}
      <AddParticipantButtons
        excludedUserIds={getUniqueUserIds(participants)}
        onAdd={(participant) => setParticipants([...participants, participant])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  header: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  mode: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
