import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentProps, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { commentTextSchema, optionalCommentSchema } from '../../../../core/schemas/fields';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { FormTextField } from '../../../components/FormTextField';

const reasonFormSchema = z.object({ comment: commentTextSchema });
const optionalReasonFormSchema = z.object({ comment: optionalCommentSchema });

interface ReasonSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  isOptional?: boolean;
  onConfirm: (comment: string) => void;
}

/** A confirmation that takes a comment, and asks before it discards one. */
export function ReasonSheet({ isOptional, onConfirm, onClose, ...props }: ReasonSheetProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(isOptional ? optionalReasonFormSchema : reasonFormSchema),
    defaultValues: { comment: '' },
  });

  if (isDiscarding)
    return (
      <DiscardSheet
        title={t('document.comments.discardTitle')}
        message={t('document.comments.discardMessage')}
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    );
  return (
    <ConfirmSheet
      {...props}
      onConfirm={handleSubmit(({ comment }) => onConfirm(comment))}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
    >
      <FormTextField
        control={control}
        name="comment"
        label={t(isOptional ? 'document.comments.field' : 'document.reason')}
        isOptional={isOptional}
        multiline
        style={styles.field}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 96 } });
