import { useRef, useState } from 'react';

import { useDetailsForm } from './useDetailsForm';
import { useDraftUploader } from './useDraftUploader';
import { useFileSelection } from './useFileSelection';
import { useInitialDraftState } from './useInitialDraftState';
import { useStack } from './useStack';
import { suggestTitle } from '../../../core/fileNames';
import { LIMITS } from '../../../core/limits';
import type { DraftDetails } from '../../../core/schemas/draftDetails';
import type { LocalFile } from '../../device/fileAccess';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFormSubmission } from '../useFormSubmission';

export type NewDocument = ReturnType<typeof useNewDocument>;

/** The files and details of New document, and their upload, which goes on while the route is built. */
export function useNewDocument(initialFolderId: string | null) {
  const navigation = useAppNavigation();
  const { form, hasEdits } = useDetailsForm({
    title: '',
    kind: 'contract',
    folderId: initialFolderId,
    counterparty: null,
    isConfidential: false,
  });
  const { draftId, uploadDraft, discardDraft } = useDraftUploader();
  const upload = useAction(uploadDraft);
  const [submittedDetails, setSubmittedDetails] = useState<DraftDetails | null>(null);
  const draft = useInitialDraftState(draftId, submittedDetails);
  const stack = useStack();
  const suggestedTitleRef = useRef('');

  function handleFilesChange([firstFile, ...otherFiles]: LocalFile[]): void {
    upload.reset();
    stack.clearItems();
    const title = form.getValues('title');
    const isTitleTyped = title !== '' && title !== suggestedTitleRef.current;
    // A stack hides the title field, which must then hold a valid value.
    if (isTitleTyped && otherFiles.length === 0) return;
    suggestedTitleRef.current = firstFile ? suggestTitle(firstFile.name) : '';
    form.setValue('title', suggestedTitleRef.current, { shouldValidate: firstFile !== undefined });
  }

  const selection = useFileSelection({
    maxCount: LIMITS.batchDocuments,
    onChange: handleFilesChange,
  });

  function startUpload(details: DraftDetails): void {
    const [file, ...otherFiles] = selection.files;
    setSubmittedDetails(details);
    if (otherFiles.length > 0) stack.startStack(selection.files, details);
    else if (file) upload.run({ file, details });
  }

  async function openScanner(): Promise<void> {
    const { title, kind, folderId, counterparty, isConfidential } = form.getValues();
    // A scan with no title gets a default one.
    const hasTitle = title.trim() !== '';
    if (!(await form.trigger(hasTitle ? undefined : 'counterparty', { shouldFocus: true }))) return;
    navigation.navigate('Scanner', {
      kind,
      ...(hasTitle && { title }),
      ...(folderId && { folderId }),
      ...(counterparty && { counterparty }),
      ...(isConfidential && { isConfidential }),
    });
  }

  const formAction = stack.refusal
    ? { ...upload, error: stack.refusal, reset: stack.clearItems }
    : upload;

  return {
    form,
    hasUnsavedInput: hasEdits || selection.files.length > 0,
    selection,
    submission: useFormSubmission(form, formAction, startUpload),
    upload,
    stack,
    draft,
    discardDraft,
    openScanner,
  };
}
