import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadFooter } from './UploadFooter';
import { countPlacements } from '../../../core/engine/placements';
import type { DocumentState } from '../../../core/schemas/document';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
import { useDocumentEditing } from '../../hooks/compose/useDocumentEditing';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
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
  const navigation = useAppNavigation();
  const { form, selection, submission, hasUnsavedInput } = useDocumentEditing(state);

  const fileSection = (
    <Section
      title={t(state.file ? 'compose.file.replace' : 'document.actions.addFile')}
      description={
        state.file ? t('compose.file.current', { fileName: state.file.fileName }) : undefined
      }
    >
      <FileField
        selection={selection}
        onScan={() => navigation.navigate('Scanner', { documentId: state.id })}
      />
      {countPlacements(state.plan.steps) > 0 && (
        <Callout tone="warning" message={t('marks.placement.replacementWarning')} />
      )}
    </Section>
  );
  return (
    <Screen
      title={t('compose.editTitle')}
      width="content"
      footer={<UploadFooter label={t('common.save')} action={submission} />}
      action={submission}
      hasUnsavedInput={hasUnsavedInput}
    >
      <TwoColumns first={fileSection} second={<DetailsFields control={form.control} />} />
    </Screen>
  );
}
