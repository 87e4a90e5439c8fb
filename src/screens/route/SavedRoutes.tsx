import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SavedRouteRow } from './SavedRouteRow';
import { SavedRoutesSheet } from './SavedRoutesSheet';
import { SaveRouteSheet } from './SaveRouteSheet';
import { listPlanParticipants } from '../../../core/engine/planEditing';
import type { DocumentKind } from '../../../core/schemas/document';
import type { RoutePlan } from '../../../core/schemas/route';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SPACE } from '../../constants/theme';
import type { ActiveMembers } from '../../hooks/route/useActiveMembers';
import { useSuggestedRoutes } from '../../hooks/route/useSavedRoutes';

const SUGGESTION_COUNT = 3;

interface SavedRoutesProps {
  kind: DocumentKind;
  steps: RoutePlan;
  members: ActiveMembers;
  onApply: (steps: RoutePlan) => void;
}

/** Offers the likeliest saved routes while the plan is empty, and saves the plan once it is not. */
export function SavedRoutes({ kind, steps, members, onApply }: SavedRoutesProps) {
  const { t } = useTranslation();
  const source = useSuggestedRoutes(kind);
  const [sheet, setSheet] = useState<'list' | 'save' | null>(null);
  const routes = source.data ?? [];
  const isPlanEmpty = listPlanParticipants(steps).length === 0;
  const closeSheet = () => setSheet(null);

  function applyRoute(route: SavedRoute): void {
    closeSheet();
    onApply(route.steps);
  }

  return (
    <>
      {isPlanEmpty && routes.length > 0 && (
        <Section title={t('route.saved.suggestions')}>
          <Card isList>
            {routes.slice(0, SUGGESTION_COUNT).map((route) => (
              <SavedRouteRow
                key={route.id}
                route={route}
                members={members}
                onPress={() => applyRoute(route)}
              />
            ))}
          </Card>
        </Section>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('route.saved.title')}
          icon="bookmarks-outline"
          variant="text"
          isCompact
          onPress={() => setSheet('list')}
        />
        {!isPlanEmpty && (
          <Button
            label={t('route.saved.save')}
            icon="add-circle-outline"
            variant="text"
            isCompact
            needsConnection
            onPress={() => setSheet('save')}
          />
        )}
      </View>
      {sheet === 'list' && (
        <SavedRoutesSheet
          source={source}
          members={members}
          onApply={applyRoute}
          onClose={closeSheet}
        />
      )}
      {sheet === 'save' && (
        <SaveRouteSheet kind={kind} steps={steps} existingRoutes={routes} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.sm,
    marginVertical: -SPACE.sm,
  },
});
