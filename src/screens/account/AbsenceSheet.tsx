import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findCurrentAbsence } from '../../../core/engine/delegation';
import { idSchema, timestampSchema } from '../../../core/schemas/fields';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { MemberField } from '../../components/MemberField';
import { useCall } from '../../hooks/useCall';
import { useNow } from '../../hooks/useNow';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useMembership } from '../../hooks/useSession';
import { showToast } from '../../stores/toastStore';

/** `until` is null while the typed date is incomplete. */
function createFormSchema(now: number) {
  return z.object({ deputyId: idSchema, until: timestampSchema.nullable().pipe(z.int().gt(now)) });
}

export function AbsenceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const membership = useMembership();
  const { workspaceId, userId } = membership;
  const absence = findCurrentAbsence(membership, now);
  const storedUntil = absence?.until ?? endOfDay(addWeeks(now, 1)).getTime();
  const { form } = useRecordForm(createFormSchema(now), {
    deputyId: absence?.deputyId ?? '',
    until: storedUntil,
  });
  const until = useController({ control: form.control, name: 'until' });
  const deputy = useController({ control: form.control, name: 'deputyId' });

  function closeWithToast(message: string): void {
    showToast(message);
    onClose();
  }
  const saving = useCall('setAbsence', {
    onSuccess: () => closeWithToast(t('continuity.absence.saved')),
  });
  const ending = useCall('endAbsence', {
    onSuccess: () => closeWithToast(t('continuity.absence.ended')),
  });

  return (
    <FormSheet
      title={t('continuity.absence.title')}
      message={t('continuity.absence.message')}
      confirmLabel={t('common.save')}
      form={form}
      action={{ ...saving, isBusy: saving.isBusy || ending.isBusy }}
      onSubmit={(values) => saving.run({ workspaceId, ...values })}
      onClose={onClose}
    >
      <DateField
        label={t('continuity.absence.lastDay')}
        value={until.field.value}
        onChange={(time) => until.field.onChange(endOfDay(time).getTime())}
        onClear={() => until.field.onChange(null)}
        error={until.fieldState.invalid ? t('errors.absence_in_past') : undefined}
      />
      <MemberField
        label={t('continuity.absence.deputy')}
        hint={t('continuity.absence.deputyHint')}
        userId={deputy.field.value}
        excludedUserIds={[userId]}
        onChange={deputy.field.onChange}
        error={deputy.fieldState.invalid ? t('validation.required') : undefined}
      />
      <ActionError action={ending} />
      {absence && (
        <Button
          label={t('continuity.absence.end')}
          variant="secondary"
          isBusy={ending.isBusy}
          onPress={() => ending.run({ workspaceId })}
        />
      )}
    </FormSheet>
  );
}
