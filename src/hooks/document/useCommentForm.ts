import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type CommentFormValues, commentFormSchema } from '../../../core/schemas/commentForm';
import { useCall } from '../useCall';

/** The screen holds the form and its call, so both survive a change of tab. */
export function useCommentForm() {
  const form = useForm<CommentFormValues>({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: '', isLinkedToPage: false },
  });
  const addComment = useCall('addComment', { onSuccess: () => form.reset() });
  return { form, addComment, hasUnsentText: form.formState.dirtyFields.text === true };
}

export type CommentForm = ReturnType<typeof useCommentForm>;
