import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDetailsForm } from './useDetailsForm';
import { useFileSelection } from './useFileSelection';
import type { DocumentState } from '../../../core/schemas/document';
import type { DraftDetails } from '../../../core/schemas/draftDetails';
import type { LocalFile, TransferOptions } from '../../device/fileAccess';
import { replaceFile } from '../../services/draftService';
import { showToast } from '../../stores/toastStore';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFormSubmission } from '../useFormSubmission';
import { useIdempotentCaller } from '../useIdempotentCaller';

interface DocumentChanges {
  file: LocalFile | undefined;
  details: Partial<DraftDetails>;
}

export function useDocumentEditing(state: DocumentState) {
  const { t } = useTranslation();
  const documentId = state.id;
  const navigation = useAppNavigation();
  const sendCall = useIdempotentCaller();
  const [storedFile, setStoredFile] = useState<LocalFile>();
  const { form, hasEdits, pickEditedValues } = useDetailsForm(state);

  // The file goes first, so that its refusal or cancellation leaves the whole document as it was.
  async function saveChanges(
    { file, details }: DocumentChanges,
    transfer: TransferOptions,
  ): Promise<void> {
    if (file && file !== storedFile) await replaceFile(documentId, file, transfer);
    setStoredFile(file);
    if (Object.keys(details).length === 0) return;
    try {
      await sendCall('updateDocument', { documentId, ...details });
    } catch (error) {
      // The error alone would suggest that nothing was saved.
      if (file) showToast(t('compose.file.saved'));
      throw error;
    }
  }

  function leaveScreen(): void {
    if (!navigation.isFocused()) return;
    const previousScreen = navigation.getState().routes.at(-2)?.name;
    if (previousScreen === 'RouteEditor' || previousScreen === 'NewDocument') navigation.goBack();
    else navigation.popTo('Document', { documentId });
  }

  const save = useAction(saveChanges, { onSuccess: leaveScreen });
  const selection = useFileSelection({ onChange: save.reset });
  const [file] = selection.files;
  const submission = useFormSubmission(form, save, (values) =>
    save.run({ file, details: pickEditedValues(values) }),
  );

  return { form, selection, submission, hasUnsavedInput: hasEdits || file !== undefined };
}
