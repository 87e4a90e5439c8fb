import { type DraftDetails, draftDetailsSchema } from '../../../core/schemas/draftDetails';
import { useRecordForm } from '../useRecordForm';

export function useDetailsForm({
  title,
  kind,
  folderId,
  counterparty,
  isConfidential,
}: DraftDetails) {
  const values = { title, kind, folderId, counterparty: counterparty ?? '', isConfidential };
  return useRecordForm(draftDetailsSchema, values);
}

export type DetailsControl = ReturnType<typeof useDetailsForm>['form']['control'];
