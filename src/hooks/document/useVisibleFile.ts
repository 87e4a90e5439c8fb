import { getVisibleFile } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import type { RootParams } from '../../navigation/types';
import type { Loadable } from '../../types/loadable';
import { type FileSource, useCheckedFile } from '../useCheckedFile';
import { useMemberScope } from '../useSession';

/** The checked file that the user may see. While the state loads, it is the one that `params` name. */
export function useVisibleFile(
  params: RootParams['Document'],
  { data: state, error }: Loadable<DocumentState>,
): FileSource {
  const { userId } = useMemberScope();
  const { documentId } = params;
  const { fileId, sha256 } = (state ? getVisibleFile(state, userId) : params) ?? {};
  return useCheckedFile(fileId && sha256 && !error ? { documentId, fileId, sha256 } : null);
}
