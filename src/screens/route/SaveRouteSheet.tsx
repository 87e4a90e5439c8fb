import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type SavedRoute, savedRouteNameSchema } from '../../../core/schemas/savedRoute';
import { normalizeSingleLine } from '../../../core/text';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { useRouteSaving } from '../../hooks/route/useSavedRoutes';
import { showToast } from '../../stores/toastStore';

interface SaveRouteSheetProps extends Pick<SavedRoute, 'kind' | 'steps'> {
  existingRoutes: SavedRoute[];
  onClose: () => void;
}

export function SaveRouteSheet({ kind, steps, existingRoutes, onClose }: SaveRouteSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(savedRouteNameSchema),
    defaultValues: { name: '' },
  });
  const typedName = normalizeSingleLine(useWatch({ control: form.control, name: 'name' }));
  const replacedRoute = existingRoutes.find(({ name }) => name === typedName);
  const saving = useRouteSaving(() => {
    showToast(t('route.saved.done'));
    onClose();
  });

  function saveRoute({ name }: { name: string }): void {
    const filledSteps = steps.filter(({ participants }) => participants.length > 0);
    saving.run({ id: replacedRoute?.id, name, kind, steps: filledSteps });
  }

  return (
    <FormSheet
      title={t('route.saved.save')}
      message={t('route.saved.saveMessage')}
      confirmLabel={t('common.save')}
      action={saving}
      form={form}
      onSubmit={saveRoute}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('route.saved.name')}
        hint={replacedRoute && !saving.isBusy ? t('route.saved.replaces') : undefined}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.handleSubmit(saveRoute)}
      />
    </FormSheet>
  );
}
