import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadStatus } from './UploadStatus';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useNewDocument } from '../../hooks/compose/useNewDocument';
import type { ScreenProps } from '../../navigation/types';

export function NewDocumentScreen({ route }: ScreenProps<'NewDocument'>) {
  const { t } = useTranslation();
  const { form, selection, upload, openScanner, submitDraft } = useNewDocument(
    route.params?.folderId ?? null,
  );
  const { isDirty, isSubmitted } = form.formState;

  const footer = (
    <>
      {isSubmitted && !selection.file && <FieldError message={t('compose.file.required')} />}
      <UploadStatus upload={upload} onRetry={submitDraft} />
      {upload.error !== null && upload.draftId !== null && (
        <AppText variant="small" isSecondary>
          {t('compose.draftKept')}
        </AppText>
      )}
      <Button
        label={t('compose.continue')}
        needsConnection
        isBusy={upload.isBusy}
        onPress={submitDraft}
      />
    </>
  );
  return (
    <Screen title={t('common.newDocument')} footer={footer}>
      <FileField selection={selection} disabled={upload.isBusy} onScan={openScanner} />
      <DetailsFields control={form.control} />
      <LeaveGuard hasUnsavedWork={isDirty || selection.file !== null} />
    </Screen>
  );
}
