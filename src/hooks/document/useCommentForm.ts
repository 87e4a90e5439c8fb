import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { commentTextSchema } from '../../../core/schemas/fields';

const commentFormSchema = z.object({ text: commentTextSchema, isLinkedToPage: z.boolean() });

/** The screen holds this form, so an unsent comment survives a change of tab. */
export function useCommentForm() {
  return useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: '', isLinkedToPage: false },
  });
}

export type CommentForm = ReturnType<typeof useCommentForm>;
