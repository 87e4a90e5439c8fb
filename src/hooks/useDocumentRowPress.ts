import { useAppNavigation } from './useAppNavigation';
import { useMemberScope } from './useSession';
import type { DocumentRow } from '../../core/schemas/document';
import { getDocumentParams } from '../navigation/documentParams';

export interface DocumentRowProps {
  row: DocumentRow;
  /** Defined in selection mode, where the row is a checkbox. Otherwise a press opens the document. */
  isSelected?: boolean;
  /** A long press also calls it, outside selection mode. */
  onSelectedChange?: (row: DocumentRow, isSelected: boolean) => void;
}

/** The role and press handlers that a document's card and its table row share. */
export function useDocumentRowPress({ row, isSelected, onSelectedChange }: DocumentRowProps) {
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const toggleRow = () => onSelectedChange?.(row, !isSelected);
  if (isSelected !== undefined)
    return { role: 'checkbox', 'aria-checked': isSelected, onPress: toggleRow } as const;
  return {
    role: 'button',
    onPress: () => navigation.navigate('Document', getDocumentParams(row, userId)),
    onLongPress: onSelectedChange && toggleRow,
  } as const;
}
