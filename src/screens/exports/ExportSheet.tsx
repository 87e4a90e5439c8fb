import type { DocumentState } from '../../../core/schemas/document';

export function ExportSheet(_props: { state: DocumentState; onClose: () => void }) {
  return null;
}
