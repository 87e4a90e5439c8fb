import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadStatus } from './UploadStatus';
import type { DocumentState } from '../../../core/schemas/document';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDocumentEditing } from '../../hooks/compose/useDocumentEditing';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import type { ScreenProps } from '../../navigation/types';
import { DocumentGate } from '../document/DocumentGate';

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate
      title={t('compose.editTitle')}
      documentId={documentId}
      source={source}
      operation="edit"
    >
      {(state) => <DocumentEditor state={state} />}
    </DocumentGate>
  );
}

function DocumentEditor({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { form, selection, update, upload, openScanner, saveChanges } = useDocumentEditing(state);
  const isBusy = update.isBusy || upload.isBusy;

  const footer = (
    <>
      <ActionError action={{ error: update.error, retry: saveChanges }} />
      <UploadStatus upload={upload} onRetry={saveChanges} />
      <Button label={t('common.save')} needsConnection isBusy={isBusy} onPress={saveChanges} />
    </>
  );
  return (
    <Screen title={t('compose.editTitle')} footer={footer}>
      <Section
        title={t(state.file ? 'compose.file.replace' : 'document.actions.addFile')}
        description={
          state.file ? t('compose.file.current', { fileName: state.file.fileName }) : undefined
        }
      >
        <FileField selection={selection} disabled={isBusy} onScan={openScanner} />
      </Section>
      <DetailsFields control={form.control} />
      <LeaveGuard hasUnsavedWork={form.formState.isDirty || selection.file !== null} />
    </Screen>
  );
}
