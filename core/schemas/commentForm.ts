import { z } from 'zod';

import { commentTextSchema } from './fields';

export const commentFormSchema = z.object({ text: commentTextSchema, isLinkedToPage: z.boolean() });
export type CommentFormValues = z.infer<typeof commentFormSchema>;
