import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadFooter } from './UploadFooter';
import { FieldError } from '../../components/FieldError';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { TwoColumns } from '../../components/TwoColumns';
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
      <UploadFooter submitLabel={t('compose.continue')} upload={upload} onSubmit={submitDraft} />
    </>
  );
  return (
    <Screen title={t('common.newDocument')} width="content" footer={footer}>
      <TwoColumns
        first={<FileField selection={selection} disabled={upload.isBusy} onScan={openScanner} />}
        second={<DetailsFields control={form.control} />}
      />
      <LeaveGuard hasUnsavedInput={isDirty || selection.file !== null} />
    </Screen>
  );
}
