import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilingEntrySheet } from './FilingEntrySheet';
import { hasDateBegun, hasDateEnded } from '../../../core/engine/filing';
import type { DocumentState } from '../../../core/schemas/document';
import { filingDetailsSchema } from '../../../core/schemas/filing';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/FormTextField';
import { useFilingSubmission } from '../../hooks/filing/useFilingSubmission';
import { useNow } from '../../hooks/useNow';
import { formatIsoDate } from '../../utils/isoDate';

interface FilingDetailsSheetProps {
  state: DocumentState;
  onClose: () => void;
}

export function FilingDetailsSheet({ state, onClose }: FilingDetailsSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const submission = useFilingSubmission(state.id, onClose);
  const form = useForm({
    resolver: zodResolver(
      filingDetailsSchema.refine(
        ({ filedOn }) => hasDateBegun(filedOn, now) && !hasDateEnded(filedOn, state.createdAt),
        {
          path: ['filedOn'],
        },
      ),
    ),
    defaultValues: {
      authority: state.counterparty ?? '',
      filedOn: formatIsoDate(now),
      referenceNumber: '',
    },
  });
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'filedOn' });
  const [lastFullDate, setLastFullDate] = useState(now);

  function changeDate(time: number): void {
    setLastFullDate(time);
    dateField.onChange(formatIsoDate(time));
  }

  function describeDateError(): string {
    if (dateField.value === '') return t('validation.required');
    return t(
      hasDateBegun(dateField.value, now)
        ? 'errors.filing_date_too_early'
        : 'errors.filing_date_in_future',
    );
  }

  return (
    <FilingEntrySheet
      title={t('filing.recordFiling')}
      form={form}
      action={submission}
      onSubmit={submission.run}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="authority"
        label={t('filing.authority')}
        placeholder={t('filing.authorityExample')}
      />
      <DateField
        label={t('filing.filedOn')}
        value={lastFullDate}
        onChange={changeDate}
        onClear={() => dateField.onChange('')}
        disabled={submission.isBusy}
        error={dateState.invalid ? describeDateError() : undefined}
      />
      <FormTextField
        control={control}
        name="referenceNumber"
        label={t('filing.referenceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FilingEntrySheet>
  );
}
