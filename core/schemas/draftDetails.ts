import { z } from 'zod';

import { documentDetailsSchema } from './document';
import { allowAbsent } from './fields';

/** What a new draft is created with. */
export const draftDetailsSchema = documentDetailsSchema.extend({
  isConfidential: allowAbsent(z.boolean()),
});
export type DraftDetails = z.infer<typeof draftDetailsSchema>;
