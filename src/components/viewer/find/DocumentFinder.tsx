import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindForm } from './FindForm';
import { MatchBar } from './MatchBar';
import { useTextIndex } from '../../../hooks/fileText/useTextIndex';
import type { FileReference } from '../../../services/fileService';
import type { FindResult } from '../../../services/fileTextService';
import { Sheet } from '../../Sheet';

interface DocumentFinderProps {
  reference: FileReference;
  isSheetOpen: boolean;
  onSheetOpenChange: (isOpen: boolean) => void;
  onGoToPage: (pageNumber: number) => void;
}

/** The Find sheet, and the bar that steps through its matches. Mounting it fetches the file's text. */
export function DocumentFinder({
  reference,
  isSheetOpen,
  onSheetOpenChange,
  onGoToPage,
}: DocumentFinderProps) {
  const { t } = useTranslation();
  const textIndex = useTextIndex(reference);
  const [selection, setSelection] = useState<{ result: FindResult; matchIndex: number }>();

  function selectMatch(result: FindResult, matchIndex: number): void {
    const match = result.matches[matchIndex];
    if (!match) return;
    setSelection({ result, matchIndex });
    onSheetOpenChange(false);
    onGoToPage(match.pageNumber);
  }

  return (
    <>
      {selection && (
        <MatchBar
          {...selection}
          onSelect={selectMatch}
          onShowAll={() => onSheetOpenChange(true)}
          onClose={() => setSelection(undefined)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title={t('fileText.find.title')}
          isScrollable={false}
          onClose={() => onSheetOpenChange(false)}
        >
          <FindForm
            textIndex={textIndex}
            initialQuery={selection?.result.query ?? ''}
            onSelect={selectMatch}
          />
        </Sheet>
      )}
    </>
  );
}
