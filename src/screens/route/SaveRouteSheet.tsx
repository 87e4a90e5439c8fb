import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SavedRoute } from '../../../core/schemas/savedRoute';
import { normalizeSingleLine } from '../../../core/text';
import { Card } from '../../components/Card';
import { NameSheet } from '../../components/NameSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useRouteSaving } from '../../hooks/route/useSavedRoutes';
import { useNameForm } from '../../hooks/useNameForm';
import { useMemberScope } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';

interface SaveRouteSheetProps extends Pick<SavedRoute, 'kind' | 'steps'> {
  existingRoutes: SavedRoute[];
  onClose: () => void;
}

export function SaveRouteSheet({ kind, steps, existingRoutes, onClose }: SaveRouteSheetProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const nameForm = useNameForm();
  const typedName = normalizeSingleLine(useWatch({ control: nameForm.form.control, name: 'name' }));
  const replacedRoute = existingRoutes.find(
    (route) => route.userId === userId && route.name === typedName,
  );
  // Until it is chosen, a replaced route stays as shared as it was.
  const [sharingChoice, setSharingChoice] = useState<boolean>();
  const isShared = sharingChoice ?? replacedRoute?.isShared ?? false;
  const saving = useRouteSaving(() => {
    showToast(t('route.saved.done'));
    onClose();
  });

  function saveRoute(name: string): void {
    const filledSteps = steps.filter(({ participants }) => participants.length > 0);
    saving.run({ id: replacedRoute?.id, name, kind, isShared, steps: filledSteps });
  }

  return (
    <NameSheet
      title={t('route.saved.save')}
      message={t('route.saved.saveMessage')}
      confirmLabel={t('common.save')}
      action={saving}
      nameForm={nameForm}
      field={{
        label: t('route.saved.name'),
        hint: replacedRoute && !saving.isBusy ? t('route.saved.replaces') : undefined,
      }}
      onSubmit={saveRoute}
      onClose={onClose}
    >
      <Card isList>
        <SwitchRow
          icon="people-outline"
          title={t('continuity.teamRoute.label')}
          subtitle={t('continuity.teamRoute.hint')}
          value={isShared}
          onChange={setSharingChoice}
        />
      </Card>
    </NameSheet>
  );
}
