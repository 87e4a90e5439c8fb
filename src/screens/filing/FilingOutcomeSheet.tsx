import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilingEntrySheet } from './FilingEntrySheet';
import { hasRequiredReason } from '../../../core/engine/filing';
import { filingOutcomeSchema } from '../../../core/schemas/filing';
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
  onClose: () => void;
}

export function FilingOutcomeSheet({ documentId, onClose }: FilingOutcomeSheetProps) {
  const { t } = useTranslation();
  const submission = useFilingSubmission(documentId, onClose);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { outcome: 'accepted', reason: '' },
  });
  const { control } = form;
  const { field: outcomeField } = useController({ control, name: 'outcome' });
  const isAccepted = outcomeField.value === 'accepted';

  return (
    <FilingEntrySheet
      title={t('filing.recordFilingOutcome')}
      form={form}
      action={submission}
      onSubmit={submission.run}
      onClose={onClose}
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
      <FormTextField
        control={control}
        name="reason"
        label={t(isAccepted ? 'filing.note' : 'filing.reason')}
        isOptional={isAccepted}
        multiline
      />
    </FilingEntrySheet>
  );
}
