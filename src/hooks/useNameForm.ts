import { z } from 'zod';

import { useRecordForm } from './useRecordForm';
import { nameSchema } from '../../core/schemas/fields';

const nameFormSchema = z.object({ name: nameSchema });

export type NameForm = ReturnType<typeof useNameForm>;

/** The name of a workspace, folder or saved route. A new one has no `storedName`. */
export function useNameForm(storedName = '') {
  return { form: useRecordForm(nameFormSchema, { name: storedName }).form, storedName };
}
