import { useRef } from 'react';

import { useDetailsForm } from './useDetailsForm';
import { useFileSelection } from './useFileSelection';
import { stripPdfExtension } from '../../../core/fileNames';
import { LIMITS } from '../../../core/limits';
import { useAppNavigation } from '../useAppNavigation';
import { useDraftUpload } from '../useDraftUpload';
import { takeFirstFile, useIncomingFiles } from '../useIncomingFiles';

export function useNewDocument(initialFolderId: string | null) {
  const navigation = useAppNavigation();
  const form = useDetailsForm({
    title: '',
    kind: 'contract',
    folderId: initialFolderId,
    counterparty: null,
  });
  const upload = useDraftUpload((documentId) => {
    if (navigation.isFocused()) navigation.replace('RouteEditor', { documentId });
  });

  const suggestedTitleRef = useRef('');
  const selection = useFileSelection(({ name }) => {
    upload.reset();
    const title = form.getValues('title');
    if (title && title !== suggestedTitleRef.current) return;
    suggestedTitleRef.current = stripPdfExtension(name).slice(0, LIMITS.titleLength);
    form.setValue('title', suggestedTitleRef.current, { shouldValidate: true });
  });

  useIncomingFiles((files) => {
    const file = takeFirstFile(files);
    if (upload.isBusy) file.release();
    else selection.acceptDroppedFile(file);
  });

  function openScanner(): void {
    const { title, kind, folderId, counterparty } = form.getValues();
    navigation.navigate('Scanner', {
      kind,
      ...(title && { title }),
      ...(folderId && { folderId }),
      ...(counterparty && { counterparty }),
    });
  }

  const submitDraft = form.handleSubmit((details) => {
    if (selection.file) upload.run({ file: selection.file, details });
  });
  return { form, selection, upload, openScanner, submitDraft };
}
