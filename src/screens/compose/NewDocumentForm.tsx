import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailsFields } from './DetailsFields';
import { FileField } from './FileField';
import { UploadFooter } from './UploadFooter';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { TwoColumns } from '../../components/TwoColumns';
import type { NewDocument } from '../../hooks/compose/useNewDocument';

export function NewDocumentForm({ newDocument }: { newDocument: NewDocument }) {
  const { t } = useTranslation();
  const {
    form: { control },
    hasUnsavedInput,
    selection,
    submission,
    openScanner,
  } = newDocument;
  const { isSubmitted } = useFormState({ control });
  const { field: confidentialField } = useController({ control, name: 'isConfidential' });

  const footer = (
    <>
      {isSubmitted && selection.files.length === 0 && (
        <FieldError message={t('compose.file.required')} />
      )}
      <UploadFooter label={t('compose.continue')} action={submission} />
    </>
  );
  const fields = (
    <>
      <DetailsFields control={control} isStack={selection.files.length > 1} />
      <Card isList>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('compose.fields.confidential')}
          subtitle={t(
            confidentialField.value ? 'compose.confidentialVisibility' : 'compose.visibility',
          )}
          value={confidentialField.value === true}
          onChange={confidentialField.onChange}
        />
      </Card>
    </>
  );
  return (
    <Screen
      title={t('common.newDocument')}
      width="content"
      footer={footer}
      action={submission}
      hasUnsavedInput={hasUnsavedInput}
    >
      <TwoColumns
        first={<FileField selection={selection} acceptsStack onScan={openScanner} />}
        second={fields}
      />
    </Screen>
  );
}
