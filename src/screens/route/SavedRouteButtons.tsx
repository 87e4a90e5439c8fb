import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SavedRoutesSheet } from './SavedRoutesSheet';
import { SaveRouteSheet } from './SaveRouteSheet';
import { listPlanParticipants } from '../../../core/engine/planEditing';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import type { MembersById } from '../../hooks/route/useMembersById';
import type { PagedLoadable } from '../../types/loadable';

interface SavedRouteButtonsProps extends Pick<SavedRoute, 'kind' | 'steps'> {
  source: PagedLoadable<SavedRoute>;
  members: MembersById;
  onApply: (route: SavedRoute) => void;
}

/** Opens the list of saved routes, and saves `steps` as one. */
export function SavedRouteButtons({
  source,
  kind,
  steps,
  members,
  onApply,
}: SavedRouteButtonsProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'list' | 'save' | null>(null);
  const closeSheet = () => setSheet(null);

  function applyRoute(route: SavedRoute): void {
    closeSheet();
    onApply(route);
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={t('route.saved.title')}
        icon="bookmarks-outline"
        variant="text"
        isCompact
        onPress={() => setSheet('list')}
      />
      {listPlanParticipants(steps).length > 0 && (
        <Button
          label={t('route.saved.save')}
          icon="bookmark-outline"
          variant="text"
          isCompact
          needsConnection
          onPress={() => setSheet('save')}
        />
      )}
      {sheet === 'list' && (
        <SavedRoutesSheet
          source={source}
          members={members}
          onApply={applyRoute}
          onClose={closeSheet}
        />
      )}
      {sheet === 'save' && (
        <SaveRouteSheet
          kind={kind}
          steps={steps}
          existingRoutes={source.data ?? []}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACE.xs,
  },
});
