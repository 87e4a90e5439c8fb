import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActionName, listBarActions, listMenuActions } from './actionLists';
import { isAllowed } from '../../../../core/engine/permissions';
import { findPendingParticipant, getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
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

export function useDocumentActions(state: DocumentState, file: CheckedFile | undefined) {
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
  const archive = useCall('archiveDocument', { onError });

  function openSheet(name: OpenSheet['name']): void {
    setSheet({ name, stateSnapshot: state, fileSnapshot: file });
  }

  function startAction(name: ActionName): void {
    setSheet(null);
    switch (name) {
      case 'edit':
      case 'addFile':
        return navigation.navigate('EditDocument', { documentId });
      case 'send':
      case 'resend':
        return navigation.navigate('RouteEditor', { documentId });
      case 'share':
        return navigation.navigate('Share', { documentId });
      case 'verify':
        return navigation.navigate('Verify', { documentId });
      case 'filing':
        return navigation.navigate('Filing', { documentId });
      case 'saveOriginal':
        if (file && fileName) saveOriginal.run({ file, fileName });
        return;
      case 'nudge':
        return nudge.run({ documentId });
      case 'archive':
      case 'restore':
        return archive.run({ documentId, isArchived: name === 'archive' });
      default:
        return openSheet(name);
    }
  }

  /** Nobody approves, signs or saves a file before this device has checked it. */
  function isDisabled(name: ActionName): boolean {
    if (name === 'approve' || name === 'sign')
      return !file?.isIntact || !isAllowed(state, userId, name);
    return name === 'saveOriginal' && !file?.isIntact;
  }

  const barActions = listBarActions(state, userId);
  const offersNextDocument = hasActed && !findPendingParticipant(state, userId);
  return {
    barActions,
    menuActions: listMenuActions(state, userId),
    offersNextDocument,
    hasActionBar: offersNextDocument || barActions.length > 0,
    sheet,
    startAction,
    isDisabled,
    isBusy: (name: ActionName) =>
      (name === 'nudge' && nudge.isBusy) || (name === 'restore' && archive.isBusy),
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
