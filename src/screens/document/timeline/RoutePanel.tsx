import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsCard } from './DetailsCard';
import { RoundsSheet } from './RoundsSheet';
import { RouteTimeline } from './RouteTimeline';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenBody } from '../../../components/ScreenBody';
import { FilingSummary } from '../../filing/FilingSummary';

export function RoutePanel({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const [areRoundsOpen, setAreRoundsOpen] = useState(false);
  return (
    <ScreenBody isScrollable>
      {state.status === 'draft' ? (
        <Callout icon="git-commit-outline" message={t('document.timeline.notSent')} />
      ) : (
        <RouteTimeline state={state} />
      )}
      <FilingSummary state={state} />
      {state.round > 1 && (
        <Card isList>
          <ListRow
            icon="layers-outline"
            title={t('document.rounds.earlier')}
            subtitle={t('document.rounds.current', { round: state.round })}
            onPress={() => setAreRoundsOpen(true)}
          />
        </Card>
      )}
      <DetailsCard state={state} />
      {areRoundsOpen && <RoundsSheet state={state} onClose={() => setAreRoundsOpen(false)} />}
    </ScreenBody>
  );
}
