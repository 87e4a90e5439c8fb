import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { commentTextSchema, optionalCommentSchema } from '../../../../core/schemas/fields';
import type { ConfirmSheetProps } from '../../../components/ConfirmSheet';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import type { Action } from '../../../hooks/useAction';

const reasonFormSchema = z.object({ comment: commentTextSchema });
const optionalReasonFormSchema = z.object({ comment: optionalCommentSchema });

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  action: Omit<Action, 'run'>;
  isOptional?: boolean;
  fieldLabel?: string;
  onConfirm: (comment: string) => void;
}

/** A confirmation that takes a comment. */
export function ReasonSheet({
  isOptional,
  fieldLabel,
  onConfirm,
  children,
  ...props
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(isOptional ? optionalReasonFormSchema : reasonFormSchema),
    defaultValues: { comment: '' },
  });

  return (
    <FormSheet {...props} form={form} onSubmit={({ comment }) => onConfirm(comment)}>
      {children}
      <FormTextField
        control={form.control}
        name="comment"
        label={fieldLabel ?? t(isOptional ? 'document.comments.field' : 'document.reason')}
        isOptional={isOptional}
        multiline
        style={styles.field}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 96 } });
