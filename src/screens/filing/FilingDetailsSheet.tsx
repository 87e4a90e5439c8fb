import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilingEntrySheet } from './FilingEntrySheet';
import { hasDateBegun } from '../../../core/engine/filing';
import { filingDetailsSchema } from '../../../core/schemas/filing';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/FormTextField';
import { useFilingSubmission } from '../../hooks/filing/useFilingSubmission';
import { useNow } from '../../hooks/useNow';
import { formatIsoDate, parseIsoDate } from '../../utils/isoDate';

interface FilingDetailsSheetProps {
  documentId: string;
  defaultAuthority: string;
  onClose: () => void;
}

export function FilingDetailsSheet({
  documentId,
  defaultAuthority,
  onClose,
}: FilingDetailsSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const submission = useFilingSubmission(documentId, onClose);
  const form = useForm({
    resolver: zodResolver(
      filingDetailsSchema.refine(({ filedOn }) => hasDateBegun(filedOn, now), {
        path: ['filedOn'],
      }),
    ),
    defaultValues: {
      authority: defaultAuthority,
      filedOn: formatIsoDate(now),
      referenceNumber: '',
    },
  });
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'filedOn' });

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
        value={parseIsoDate(dateField.value)}
        onChange={(time) => dateField.onChange(formatIsoDate(time))}
        error={dateState.invalid ? t('errors.filing_date_in_future') : undefined}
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
