import { useTranslation } from 'react-i18next';

import { DetailsCard } from './DetailsCard';
import { RouteTimeline } from './RouteTimeline';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenBody } from '../../../components/ScreenBody';
import { useMembership } from '../../../hooks/useSession';
import { FilingSummary } from '../../filing/FilingSummary';

export function RoutePanel({
  state,
  onOpenRounds,
}: {
  state: DocumentState;
  onOpenRounds: () => void;
}) {
  const { t } = useTranslation();
  const { isGuest } = useMembership();
  return (
    <ScreenBody isScrollable>
      {state.status === 'draft' ? (
        <Callout icon="git-commit-outline" message={t('document.timeline.notSent')} />
      ) : (
        <RouteTimeline state={state} />
      )}
      <FilingSummary state={state} />
      {state.round > 1 && !isGuest && (
        <Card isList>
          <ListRow
            icon="layers-outline"
            title={t('document.rounds.earlier')}
            subtitle={t('document.rounds.current', { round: state.round })}
            onPress={onOpenRounds}
          />
        </Card>
      )}
      <DetailsCard state={state} />
    </ScreenBody>
  );
}
