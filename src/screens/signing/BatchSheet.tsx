import type { DocumentRow } from '../../../core/schemas/document';

interface BatchSheetProps {
  /** The selected rows as they were when the sheet opened. */
  rows: DocumentRow[];
  onClose: () => void;
}

export function BatchSheet(_props: BatchSheetProps) {
  return null;
}
