import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { useBackgroundCall } from '../useBackgroundCall';
import type { FileSource } from '../useCheckedFile';
import { useMemberScope } from '../useSession';

/** Whether the visible file has failed its check, on this device or on the server. */
export function useFileIntegrity(state: DocumentState, file: FileSource) {
  const logView = useBackgroundCall('logView');
  const fileId = getVisibleFile(state, useMemberScope().userId)?.fileId;

  function recheckFile(): void {
    file.refetch();
    // At a view, the server unblocks a file that has been restored.
    logView({ documentId: state.id, pairsWithDownload: true });
  }

  return {
    isChanged: fileId === state.corruptFileId || file.data?.isIntact === false,
    isChecking: file.isFetching,
    recheckFile,
  };
}

export type FileIntegrity = ReturnType<typeof useFileIntegrity>;
