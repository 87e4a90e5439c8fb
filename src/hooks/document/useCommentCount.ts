import { queryComments } from '../../../core/queries/documentRecords';
import { formatRowCount } from '../../utils/rowCounts';
import { useRowCount } from '../inbox/useRowCount';
import { useLiveList } from '../useLiveList';

/** The live number of comments as badge text, or null if there are none. It costs two reads. */
export function useCommentCount(documentId: string): string | null {
  const spec = queryComments({ documentId });
  const newestComments = useLiveList(spec, { pageSize: 1 });
  const count = useRowCount(spec, newestComments, newestComments.data?.[0]?.id);
  return count?.value ? formatRowCount(count) : null;
}
