import type { DocumentState } from '../../../core/schemas/document';

export function MoveDocumentSheet(_props: { state: DocumentState; onClose: () => void }) {
  return null;
}
