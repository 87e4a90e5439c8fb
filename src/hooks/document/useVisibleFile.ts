import { useState } from 'react';

import { getVisibleFile } from '../../../core/engine/selectors';
import { AppError } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import type { CheckedFile } from '../../services/fileService';
import type { Loadable } from '../../types/loadable';
import { useCheckedFile } from '../useCheckedFile';
import { useMemberScope } from '../useSession';

const OUT_OF_DATE_ERROR = new AppError('document_out_of_date');

/**
 * The checked file that the user may see. The download starts at mount, without waiting for
 * `state`, and starts again whenever `state` names another file.
 */
export function useVisibleFile(
  documentId: string,
  state: DocumentState | undefined,
): Loadable<CheckedFile> {
  const { userId } = useMemberScope();
  const fileInfo = state && getVisibleFile(state, userId);

  const [initialFileInfo, setInitialFileInfo] = useState(fileInfo);
  if (initialFileInfo === undefined && fileInfo !== undefined) setInitialFileInfo(fileInfo);
  const replacementId = fileInfo?.fileId === initialFileInfo?.fileId ? undefined : fileInfo?.fileId;

  const { data, error, refetch } = useCheckedFile(
    fileInfo === null ? null : { documentId, fileId: replacementId },
  );

  // The file can be replaced between the download and the first snapshot of the state.
  const isOutOfDate = fileInfo && data?.isIntact && data.sha256 !== fileInfo.sha256;
  return isOutOfDate
    ? { data: undefined, error: OUT_OF_DATE_ERROR, refetch }
    : { data, error, refetch };
}
