import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { commentTextSchema, optionalCommentSchema } from '../../../core/schemas/fields';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';

interface ReasonSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  fieldLabel: string;
  isOptional?: boolean;
  onConfirm: (comment: string) => void;
}

/** A confirmation that takes a comment. */
export function ReasonSheet({ fieldLabel, isOptional, onConfirm, ...props }: ReasonSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ comment: isOptional ? optionalCommentSchema : commentTextSchema }),
    ),
    defaultValues: { comment: '' },
  });
  return (
    <ConfirmSheet {...props} onConfirm={handleSubmit(({ comment }) => onConfirm(comment))}>
      <FormTextField
        control={control}
        name="comment"
        label={fieldLabel}
        isOptional={isOptional}
        multiline
      />
    </ConfirmSheet>
  );
}
