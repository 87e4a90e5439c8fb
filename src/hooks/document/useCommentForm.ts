import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type CommentFormValues, commentFormSchema } from '../../../core/schemas/commentForm';

/** The screen holds this form, so an unsent comment survives a change of tab. */
export function useCommentForm() {
  return useForm<CommentFormValues>({
    // Naming the schema only here keeps zod from being loaded before the first page is drawn.
    resolver: (...parameters) => zodResolver(commentFormSchema)(...parameters),
    defaultValues: { text: '', isLinkedToPage: false },
  });
}

export type CommentForm = ReturnType<typeof useCommentForm>;
