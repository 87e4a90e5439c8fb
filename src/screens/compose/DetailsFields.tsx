import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { documentKindSchema } from '../../../core/schemas/document';
import { Callout } from '../../components/Callout';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { PillGroup } from '../../components/PillGroup';
import { KIND_ICONS } from '../../constants/documentAppearance';
import type { DetailsForm } from '../../hooks/compose/useDetailsForm';
import { FolderField } from '../folders/FolderField';

export function DetailsFields({ control }: { control: DetailsForm['control'] }) {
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
      <FormTextField control={control} name="title" label={t('compose.fields.title')} />
      <Field label={t('compose.fields.kind')}>
        <PillGroup
          label={t('compose.fields.kind')}
          options={kindOptions}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <FolderField folderId={folderField.value ?? null} onChange={folderField.onChange} />
      <FormTextField
        control={control}
        name="counterparty"
        label={t('compose.fields.counterparty')}
        isOptional
        autoCapitalize="words"
      />
      <Callout icon="lock-closed-outline" message={t('compose.visibility')} />
    </>
  );
}
