import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReceiptField } from './ReceiptField';
import { AppText } from '../../components/AppText';
import { FormSheet, type FormSheetProps } from '../../components/FormSheet';
import type { FilingSubmission } from '../../hooks/filing/useFilingSubmission';

interface FilingEntrySheetProps<Values extends FieldValues, Output> extends Omit<
  FormSheetProps<Values, Output>,
  'confirmLabel'
> {
  action: FilingSubmission;
}

/** The frame of both filing forms: their fields, the receipt and Save. */
export function FilingEntrySheet<Values extends FieldValues, Output>({
  children,
  ...props
}: FilingEntrySheetProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...props}
      confirmLabel={t('common.save')}
      hasUnsavedInput={props.action.receipt.files.length > 0}
    >
      {children}
      <ReceiptField submission={props.action} />
      <AppText variant="caption" isSecondary>
        {t('filing.permanence')}
      </AppText>
    </FormSheet>
  );
}
