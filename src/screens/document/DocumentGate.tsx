import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { UnavailableDocument } from './UnavailableDocument';
import { type DocumentOperation, isAllowed } from '../../../core/engine/permissions';
import { hasErrorCode } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useDocumentWorkspace } from '../../hooks/document/useDocumentWorkspace';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberScope } from '../../hooks/useSession';
import type { Loadable } from '../../types/loadable';
import { bypassLeaveGuards } from '../../utils/leaveGuardBypass';

interface DocumentGateProps {
  /** The screen's title until the state has loaded. */
  title: string;
  documentId: string;
  source: Loadable<DocumentState>;
  /** Once this is not allowed, the screen gives way to the Document screen. */
  operation?: DocumentOperation;
  children: (state: DocumentState) => ReactNode;
}

/** The loading, failed and no-access states of a screen about one document. */
export function DocumentGate({
  title,
  documentId,
  source,
  operation,
  children,
}: DocumentGateProps) {
  const navigation = useAppNavigation();
  const { userId, workspaceId } = useMemberScope();
  const state = source.data;
  const isDenied = Boolean(state && operation && !isAllowed(state, userId, operation));

  useDocumentWorkspace(state?.workspaceId);
  useFocusEffect(
    useCallback(() => {
      // The listener can report a Send before its reply, while the screen's guard still blocks leaving.
      if (isDenied) bypassLeaveGuards(() => navigation.popTo('Document', { documentId }));
    }, [isDenied, navigation, documentId]),
  );

  if (state?.workspaceId === workspaceId) return children(state);
  return (
    <Screen title={title}>
      {hasErrorCode(source.error, 'not_found') ? (
        <UnavailableDocument documentId={documentId} onAccessGranted={source.refetch} />
      ) : (
        <Loaded source={source}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
