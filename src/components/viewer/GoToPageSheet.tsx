import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet } from '../ConfirmSheet';
import { TextField } from '../TextField';

interface GoToPageSheetProps {
  pageCount: number;
  onSelect: (pageNumber: number) => void;
  onClose: () => void;
}

function createPageSchema(pageCount: number) {
  return z.object({ pageNumber: z.string().transform(Number).pipe(z.int().min(1).max(pageCount)) });
}

export function GoToPageSheet({ pageCount, onSelect, onClose }: GoToPageSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPageSchema(pageCount)),
    defaultValues: { pageNumber: '' },
  });
  const { field, fieldState } = useController({ control, name: 'pageNumber' });
  const submitForm = handleSubmit(({ pageNumber }) => {
    onSelect(pageNumber);
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('viewer.jump.title')}
      confirmLabel={t('viewer.jump.confirm')}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('viewer.jump.field')}
        hint={t('viewer.jump.hint', { pageCount })}
        error={fieldState.error && t('viewer.jump.outOfRange', { pageCount })}
        inputMode="numeric"
        enterKeyHint="go"
        blurOnSubmit={false}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </ConfirmSheet>
  );
}
