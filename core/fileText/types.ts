export interface FileText {
  /** Each page's lines, joined by line feeds. */
  pageTexts: string[];
  /** Pages that are scanned, blank, or in a font that does not map to Unicode. */
  unreadPageNumbers: number[];
}

export interface TextSegment {
  type: 'context' | 'removed' | 'added' | 'match';
  text: string;
}

/** Edits that are close together, with the words around them. */
export interface ChangedPassage {
  /** `margin` is a running header or footer. `moved` is unchanged text in another order. */
  kind: 'body' | 'margin' | 'moved';
  oldPageNumber: number;
  newPageNumber: number;
  segments: TextSegment[];
}

export interface TextComparison {
  /** False if no page of one of the files could be read. There are no passages then. */
  isComparable: boolean;
  /** At most `LIMITS.changedPassages`. The moved ones come last. */
  passages: ChangedPassage[];
  /** Includes the passages past the limit, and not the moved ones. */
  changeCount: number;
  oldUnreadPageNumbers: number[];
  newUnreadPageNumbers: number[];
}
