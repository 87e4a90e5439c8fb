import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SavedRouteRow } from './SavedRouteRow';
import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Sheet } from '../../components/Sheet';
import { SPACE } from '../../constants/theme';
import type { MembersById } from '../../hooks/route/useMembersById';
import { useRouteDeletion, useRouteSharing } from '../../hooks/route/useSavedRoutes';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMemberScope } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';
import type { PagedLoadable } from '../../types/loadable';

interface SavedRoutesSheetProps {
  source: PagedLoadable<SavedRoute>;
  members: MembersById;
  onApply: (route: SavedRoute) => void;
  onClose: () => void;
}

export function SavedRoutesSheet({ source, members, onApply, onClose }: SavedRoutesSheetProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const [routeToDelete, setRouteToDelete] = useState<SavedRoute | null>(null);

  if (routeToDelete)
    return <DeleteRouteSheet route={routeToDelete} onClose={() => setRouteToDelete(null)} />;
  return (
    <Sheet title={t('route.saved.title')} isScrollable={false} onClose={onClose}>
      <PagedList
        source={source}
        rowGap={0}
        empty={
          <EmptyState
            icon="bookmarks-outline"
            title={t('route.saved.emptyTitle')}
            message={t('route.saved.emptyMessage')}
          />
        }
        renderItem={(route) => (
          <View style={styles.row}>
            <View style={styles.route}>
              <SavedRouteRow route={route} members={members} onPress={() => onApply(route)} />
            </View>
            {route.name !== null && route.userId === userId && (
              <>
                <SharingButton key={route.id} route={route} />
                <IconButton
                  icon="trash-outline"
                  label={t('route.saved.delete', { name: route.name })}
                  variant="dangerText"
                  needsConnection
                  onPress={() => setRouteToDelete(route)}
                />
              </>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

function SharingButton({ route: { id, name, isShared } }: { route: SavedRoute }) {
  const { t } = useTranslation();
  const sharing = useRouteSharing({
    onSuccess: (_, input) =>
      showToast(t(`continuity.teamRoute.${input.isShared ? 'shared' : 'unshared'}`)),
    onError: useErrorToast(),
  });
  return (
    <IconButton
      icon={isShared ? 'people' : 'people-outline'}
      label={t(`continuity.teamRoute.${isShared ? 'unshare' : 'share'}`, { name })}
      needsConnection
      disabled={sharing.isBusy}
      onPress={() => sharing.run({ id, isShared: !isShared })}
    />
  );
}

function DeleteRouteSheet({ route, onClose }: { route: SavedRoute; onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useRouteDeletion(onClose);
  return (
    <ConfirmSheet
      title={t('route.saved.delete', { name: route.name })}
      message={t('route.saved.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      action={deletion}
      onConfirm={() => deletion.run(route.id)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACE.lg,
    marginRight: -SPACE.md,
  },
  route: { flex: 1 },
});
