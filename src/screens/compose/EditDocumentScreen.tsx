import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadFooter } from './UploadFooter';
import type { DocumentState } from '../../../core/schemas/document';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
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
    <UploadFooter
      submitLabel={t('common.save')}
      upload={upload}
      update={update}
      onSubmit={saveChanges}
    />
  );
  const fileSection = (
    <Section
      title={t(state.file ? 'compose.file.replace' : 'document.actions.addFile')}
      description={
        state.file ? t('compose.file.current', { fileName: state.file.fileName }) : undefined
      }
    >
      <FileField selection={selection} disabled={isBusy} onScan={openScanner} />
    </Section>
  );
  return (
    <Screen title={t('compose.editTitle')} width="content" footer={footer}>
      <TwoColumns first={fileSection} second={<DetailsFields control={form.control} />} />
      <LeaveGuard hasUnsavedInput={form.formState.isDirty || selection.file !== null} />
    </Screen>
  );
}
