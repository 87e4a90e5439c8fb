import type { DocumentState } from '../../../core/schemas/document';
import type { CheckedFile } from '../../services/fileService';

interface SignSheetProps {
  state: DocumentState;
  file: CheckedFile;
  onSigned: () => void;
  onClose: () => void;
}

export function SignSheet(_props: SignSheetProps) {
  return null;
}
