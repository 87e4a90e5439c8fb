import type { RootParams } from './types';
import { canOpenRow } from '../../core/engine/selectors';
import type { DocumentRow } from '../../core/schemas/document';

/** The parameters that open a list's row. They name its file, so the download need not wait for the state. */
export function getDocumentParams(row: DocumentRow, userId: string): RootParams['Document'] {
  const { id: documentId, fileId, sha256, status, initiatorId } = row;
  // The row of a returned document can name a replacement file, which only its initiator sees.
  const isFileVisible = status === 'returned' ? userId === initiatorId : canOpenRow(row, userId);
  return isFileVisible && fileId && sha256 ? { documentId, fileId, sha256 } : { documentId };
}
