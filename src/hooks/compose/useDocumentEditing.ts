import { useState } from 'react';

import { useDetailsForm } from './useDetailsForm';
import { useFileSelection } from './useFileSelection';
import type { DocumentDetails, DocumentState } from '../../../core/schemas/document';
import { createIdempotentCaller } from '../../services/idempotentCaller';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useDraftUpload } from '../useDraftUpload';
import { takeFirstFile, useIncomingFiles } from '../useIncomingFiles';

interface DetailsUpdate {
  details: DocumentDetails;
  onSaved: () => void;
}

export function useDocumentEditing(state: DocumentState) {
  const documentId = state.id;
  const navigation = useAppNavigation();
  const [sendCall] = useState(createIdempotentCaller);
  const form = useDetailsForm(state);
  const { isDirty } = form.formState;

  function leaveScreen(): void {
    if (!navigation.isFocused()) return;
    const isAboveRouteEditor = navigation.getState().routes.at(-2)?.name === 'RouteEditor';
    navigation.popTo(isAboveRouteEditor ? 'RouteEditor' : 'Document', { documentId });
  }

  async function saveDetails({ details }: DetailsUpdate): Promise<void> {
    // Unchanged details would add an `edited` event that records nothing.
    if (!isDirty) return;
    await sendCall('updateDocument', { documentId, ...details });
    form.reset(form.getValues());
  }

  const update = useAction(saveDetails, { onSuccess: (_, { onSaved }) => onSaved() });
  const upload = useDraftUpload(leaveScreen);
  const selection = useFileSelection(upload.reset);
  useIncomingFiles((files) => {
    const file = takeFirstFile(files);
    if (upload.isBusy) file.release();
    else selection.acceptDroppedFile(file);
  });

  function submitDetails(onSaved: () => void): void {
    void form.handleSubmit((details) => update.run({ details, onSaved }))();
  }

  function saveFile(): void {
    if (selection.file) upload.run({ file: selection.file, documentId });
    else leaveScreen();
  }

  return {
    form,
    selection,
    update,
    upload,
    saveChanges: () => submitDetails(saveFile),
    // The scanner ends on the Document screen, so the details are saved before it opens.
    openScanner: () => submitDetails(() => navigation.navigate('Scanner', { documentId })),
  };
}
