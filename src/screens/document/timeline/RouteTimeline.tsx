import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParticipantStatus } from './ParticipantStatus';
import { TimelineItem } from './TimelineItem';
import { TimelinePerson } from './TimelinePerson';
import { getPrincipal, isOutstanding } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { Participant, Step } from '../../../../core/schemas/route';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import type { Tone } from '../../../constants/theme';

function getStepTone({ participants }: Step, isReached: boolean): Tone | undefined {
  const hasState = (state: Participant['state']) =>
    participants.some((participant) => participant.state === state);
  if (hasState('declined')) return 'danger';
  if (hasState('returned')) return 'warning';
  if (hasState('pending')) return 'info';
  return isReached && !participants.some(isOutstanding) ? 'success' : undefined;
}

export function RouteTimeline({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { steps } = state;
  return (
    <Card>
      <View role="list" aria-label={t('document.tabs.route')}>
        <TimelineItem tone="success">
          <AppText variant="badge" isSecondary>
            {t('document.timeline.sent')}
          </AppText>
          <TimelinePerson person={state.sender} role="initiator" actedAt={state.sentAt} />
          {state.message !== null && (
            <Callout tone="neutral" icon="chatbubble-outline" message={state.message} />
          )}
        </TimelineItem>
        {steps.map((step, stepIndex) => (
          <TimelineItem
            key={stepIndex}
            tone={getStepTone(step, stepIndex < state.currentStep)}
            isLast={stepIndex === steps.length - 1}
          >
            <AppText variant="badge" isSecondary>
              {t('route.step.title', { stepNumber: stepIndex + 1 })}
              {step.participants.length > 1 && ` · ${t(`route.mode.${step.mode}`)}`}
            </AppText>
            {step.participants.map((participant) => (
              <TimelinePerson
                key={getPrincipal(participant).userId}
                person={participant}
                role={participant.role}
                actedAt={participant.actedAt}
              >
                <ParticipantStatus participant={participant} state={state} />
              </TimelinePerson>
            ))}
          </TimelineItem>
        ))}
      </View>
    </Card>
  );
}
