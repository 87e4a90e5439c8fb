import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptField } from './ReceiptField';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Sheet } from '../../components/Sheet';
import type { FilingSubmission } from '../../hooks/filing/useFilingSubmission';

interface FilingEntrySheetProps {
  title: string;
  submission: FilingSubmission;
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of both filing forms: their fields, the receipt and Save. It asks before it discards input. */
export function FilingEntrySheet({
  title,
  submission,
  isDirty,
  onSubmit,
  onClose,
  children,
}: FilingEntrySheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty || submission.receipt.file) setIsConfirmingDiscard(true);
    else onClose();
  }

  // Not nested: when a modal and its child unmount together, iOS leaves the outer one blocking the screen.
  if (isConfirmingDiscard)
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;

  const footer = (
    <>
      <ActionError action={{ error: submission.error, retry: onSubmit }} />
      <Button
        label={t('common.save')}
        isBusy={submission.isBusy}
        needsConnection
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={requestClose}>
      {children}
      <ReceiptField submission={submission} />
      <AppText variant="caption" isSecondary>
        {t('filing.permanence')}
      </AppText>
    </Sheet>
  );
}
