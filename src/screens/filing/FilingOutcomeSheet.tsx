import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilingEntrySheet } from './FilingEntrySheet';
import { hasRequiredReason } from '../../../core/engine/filing';
import { filingOutcomeSchema } from '../../../core/schemas/filing';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { PillGroup } from '../../components/PillGroup';
import { FILING_APPEARANCE } from '../../constants/documentAppearance';
import { useFilingSubmission } from '../../hooks/filing/useFilingSubmission';

const formSchema = filingOutcomeSchema.refine(hasRequiredReason, {
  path: ['reason'],
  error: 'required',
});

interface FilingOutcomeSheetProps {
  documentId: string;
  /** Replaces the answer that is on record. */
  isCorrection: boolean;
  onClose: () => void;
}

export function FilingOutcomeSheet({ documentId, isCorrection, onClose }: FilingOutcomeSheetProps) {
  const { t } = useTranslation();
  const submission = useFilingSubmission(documentId, onClose);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const { control } = form;
  const { field: outcomeField, fieldState: outcomeState } = useController({
    control,
    name: 'outcome',
  });
  const isRejected = outcomeField.value === 'rejected';

  return (
    <FilingEntrySheet
      title={t(isCorrection ? 'filing.correctFilingOutcome' : 'filing.recordFilingOutcome')}
      form={form}
      action={submission}
      onSubmit={(outcome) => submission.run({ ...outcome, isCorrection })}
      onClose={onClose}
    >
      <Field
        label={t('filing.outcome.label')}
        error={outcomeState.invalid ? t('filing.outcome.required') : undefined}
      >
        <PillGroup
          label={t('filing.outcome.label')}
          options={filingOutcomeSchema.shape.outcome.options.map((value) => ({
            value,
            label: t(`filing.outcome.${value}`),
            icon: FILING_APPEARANCE[value].icon,
          }))}
          value={outcomeField.value}
          onChange={outcomeField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="reason"
        label={t(isRejected ? 'filing.reason' : 'filing.note')}
        isOptional={!isRejected}
        multiline
      />
    </FilingEntrySheet>
  );
}
