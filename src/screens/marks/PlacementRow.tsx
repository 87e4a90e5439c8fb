import { useTranslation } from 'react-i18next';

import { countPlacements, listPlanSigners } from '../../../core/engine/placements';
import type { RoutePlan } from '../../../core/schemas/route';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface PlacementRowProps {
  documentId: string;
  steps: RoutePlan;
  disabled: boolean;
}

/** The route editor's link to the signature boxes. It appears with the first signer. */
export function PlacementRow({ documentId, steps, disabled }: PlacementRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signerCount = listPlanSigners(steps).length;
  const placedCount = countPlacements(steps);
  if (signerCount === 0) return null;
  return (
    <Card isList>
      <ListRow
        icon="pencil-outline"
        title={t('marks.placement.title')}
        subtitle={
          placedCount > 0
            ? t('marks.placement.progress', { placedCount, signerCount })
            : t('marks.placement.optional')
        }
        needsConnection
        disabled={disabled}
        onPress={() => navigation.navigate('Placement', { documentId })}
      />
    </Card>
  );
}
