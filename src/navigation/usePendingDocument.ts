import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';

import type { Stage } from './stageScreens';
import type { RootParams } from './types';
import { SessionContext } from '../hooks/useSession';
import {
  clearPendingDocument,
  selectWorkspace,
  usePreferencesStore,
} from '../stores/preferencesStore';
import { findLinkMembership } from '../utils/findLinkMembership';

/** Leads a stored link to its document. `readyStage` is undefined until the stage's screens are mounted. */
export function usePendingDocument(
  navigation: NavigationContainerRef<RootParams>,
  readyStage: Stage | undefined,
): void {
  const memberships = use(SessionContext)?.memberships ?? [];
  const documentId = usePreferencesStore((store) => store.pendingDocumentId);
  const recipient = usePreferencesStore((store) => store.linkRecipient);
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  // Without a recipient any workspace will do: the document's screen then switches to its own.
  const workspaceId = (
    recipient ? findLinkMembership(activeMemberships, recipient) : activeMemberships[0]
  )?.workspaceId;

  useEffect(() => {
    if (!documentId || !readyStage || readyStage === 'newUser') return;
    if (!workspaceId) {
      if (recipient) navigation.navigate(readyStage === 'signedOut' ? 'SignIn' : 'DocumentLink');
      return;
    }
    if (recipient || readyStage === 'noWorkspace') selectWorkspace(workspaceId);
    if (readyStage !== 'inWorkspace') return;

    if (navigation.getCurrentRoute()?.name === 'DocumentLink')
      navigation.dispatch(StackActions.replace('Document', { documentId }));
    else navigation.navigate('Document', { documentId });
    clearPendingDocument();
  }, [documentId, recipient, readyStage, workspaceId, navigation]);
}
