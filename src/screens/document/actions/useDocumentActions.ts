import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listBarActions, listMenuActions } from './actionLists';
import { type ActionName, ACTIONS } from './actionTable';
import { findPendingParticipant, getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { FileIntegrity } from '../../../hooks/document/useFileIntegrity';
import { useSaveOriginal } from '../../../hooks/document/useSaveOriginal';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCall } from '../../../hooks/useCall';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useMemberScope } from '../../../hooks/useSession';
import type { CheckedFile } from '../../../services/fileService';
import { showToast } from '../../../stores/toastStore';

/** A sheet acts on the state and file at its opening, so the server refuses it after a resend. */
interface OpenSheet {
  name: ActionName | 'menu' | 'rounds';
  stateSnapshot: DocumentState;
  fileSnapshot: CheckedFile | undefined;
}

interface DocumentActionOptions {
  state: DocumentState;
  file: CheckedFile | undefined;
  integrity: FileIntegrity;
  onComment: () => void;
}

export function useDocumentActions({ state, file, integrity, onComment }: DocumentActionOptions) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [hasActed, setHasActed] = useState(false);
  const documentId = state.id;
  const fileName = getVisibleFile(state, userId)?.fileName;

  const onError = useErrorToast();
  const saveOriginal = useSaveOriginal(documentId);
  const nudge = useCall('nudgeDocument', {
    onSuccess: () => showToast(t('document.done.nudge')),
    onError,
  });
  const takeBack = useCall('revokeDelegation', {
    onSuccess: () => showToast(t('continuity.delegate.takenBack')),
    onError,
  });
  const archive = useCall('archiveDocument', { onError });

  /** The actions that run at once, with no screen or sheet. */
  const commands: Partial<Record<ActionName, { run: () => void; isBusy?: boolean }>> = {
    comment: { run: onComment },
    recheckFile: { run: integrity.recheckFile, isBusy: integrity.isChecking },
    saveOriginal: { run: () => file && fileName && saveOriginal.run({ file, fileName }) },
    nudge: { run: () => nudge.run({ documentId }), isBusy: nudge.isBusy },
    takeBack: { run: () => takeBack.run({ documentId }), isBusy: takeBack.isBusy },
    archive: { run: () => archive.run({ documentId, isArchived: true }) },
    restore: { run: () => archive.run({ documentId, isArchived: false }), isBusy: archive.isBusy },
  };

  function openSheet(name: OpenSheet['name']): void {
    setSheet({ name, stateSnapshot: state, fileSnapshot: file });
  }

  function startAction(name: ActionName): void {
    const { screen } = ACTIONS[name];
    const command = commands[name];
    setSheet(null);
    if (screen) navigation.navigate(screen, { documentId });
    else if (command) command.run();
    else openSheet(name);
  }

  const context = { state, userId, isFileChanged: integrity.isChanged };
  const isFileIntact = file !== undefined && !integrity.isChanged;
  const barActions: ActionName[] = listBarActions(context);
  // A guest's next step is their own copy.
  const offersGuestCopy = state.guestIds.includes(userId) && barActions.includes('export');
  const offersNextDocument = hasActed && !findPendingParticipant(state, userId) && !offersGuestCopy;
  return {
    // The next document becomes the main button, and the row keeps one other.
    barActions: offersNextDocument ? barActions.slice(-1) : barActions,
    menuActions: listMenuActions(context),
    offersNextDocument,
    hasActionBar: offersNextDocument || barActions.length > 0,
    sheet,
    startAction,
    isDisabled: (name: ActionName) => ACTIONS[name].needsIntactFile === true && !isFileIntact,
    isBusy: (name: ActionName) => commands[name]?.isBusy,
    openMenu: () => openSheet('menu'),
    openRounds: () => openSheet('rounds'),
    closeSheet: () => setSheet(null),
    completeDecision() {
      setSheet(null);
      setHasActed(true);
    },
  };
}

export type DocumentActions = ReturnType<typeof useDocumentActions>;
