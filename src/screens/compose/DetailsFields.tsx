import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CounterpartyField } from './CounterpartyField';
import { documentKindSchema } from '../../../core/schemas/document';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { PillGroup } from '../../components/PillGroup';
import { KIND_ICONS } from '../../constants/documentAppearance';
import type { DetailsControl } from '../../hooks/compose/useDetailsForm';
import { FolderField } from '../folders/FolderField';

/** The documents of a stack take their titles from their files. */
export function DetailsFields({
  control,
  isStack = false,
}: {
  control: DetailsControl;
  isStack?: boolean;
}) {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: folderField } = useController({ control, name: 'folderId' });
  const kindOptions = documentKindSchema.options.map((kind) => ({
    value: kind,
    label: t(`common.kind.${kind}`),
    icon: KIND_ICONS[kind],
  }));

  return (
    <>
      {!isStack && (
        <FormTextField control={control} name="title" label={t('compose.fields.title')} />
      )}
      <Field label={t('compose.fields.kind')}>
        <PillGroup
          label={t('compose.fields.kind')}
          options={kindOptions}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <FolderField folderId={folderField.value ?? null} onChange={folderField.onChange} />
      <CounterpartyField control={control} suggestsAtOnce={isStack} />
    </>
  );
}
