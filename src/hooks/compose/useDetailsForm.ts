import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { type DocumentDetails, documentDetailsSchema } from '../../../core/schemas/document';

export function useDetailsForm({ title, kind, folderId, counterparty }: DocumentDetails) {
  return useForm({
    resolver: zodResolver(documentDetailsSchema),
    defaultValues: { title, kind, folderId, counterparty: counterparty ?? '' },
  });
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;
