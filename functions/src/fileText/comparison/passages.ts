import type { Edit } from './diffTokens';
import type { TokenizedText } from './TokenizedText';
import { joinLines } from '../../../../core/fileText/findMatches';
import type { ChangedPassage, TextSegment } from '../../../../core/fileText/types';

const CONTEXT_TOKENS = 8;
/** For each file. It bounds the size of a list row, and gives each part of a long edit its own page. */
const MAX_PASSAGE_TOKENS = 120;
const MOVED_EXCERPT_TOKENS = 24;

export interface TextPair {
  oldText: TokenizedText;
  newText: TokenizedText;
}

/** The edits of one passage, and the range that spans them. */
export interface EditGroup {
  range: Edit;
  edits: Edit[];
}

export function groupEdits(edits: Edit[]): EditGroup[] {
  const groups: EditGroup[] = [];
  for (const edit of edits.flatMap(splitLongEdit)) {
    const group = groups.at(-1);
    if (group && canExtendRange(group.range, edit)) {
      group.range = { ...group.range, oldEnd: edit.oldEnd, newEnd: edit.newEnd };
      group.edits.push(edit);
    } else {
      groups.push({ range: edit, edits: [edit] });
    }
  }
  return groups;
}

function canExtendRange(range: Edit, edit: Edit): boolean {
  const gap = Math.max(edit.oldStart - range.oldEnd, edit.newStart - range.newEnd);
  const length = Math.max(edit.oldEnd - range.oldStart, edit.newEnd - range.newStart);
  return gap <= CONTEXT_TOKENS && length <= MAX_PASSAGE_TOKENS;
}

function splitLongEdit({ oldStart, oldEnd, newStart, newEnd }: Edit): Edit[] {
  const partCount = Math.ceil(Math.max(oldEnd - oldStart, newEnd - newStart) / MAX_PASSAGE_TOKENS);
  return Array.from({ length: partCount }, (_, index) => {
    const [from, to] = [index * MAX_PASSAGE_TOKENS, (index + 1) * MAX_PASSAGE_TOKENS];
    return {
      oldStart: Math.min(oldStart + from, oldEnd),
      oldEnd: Math.min(oldStart + to, oldEnd),
      newStart: Math.min(newStart + from, newEnd),
      newEnd: Math.min(newStart + to, newEnd),
    };
  });
}

/** The first `maxCount` of `groups`. A passage's context stops short of its neighbours' edits. */
export function createPassages(
  kind: ChangedPassage['kind'],
  groups: EditGroup[],
  texts: TextPair,
  maxCount: number,
): ChangedPassage[] {
  return groups.slice(0, maxCount).map(({ range, edits }, index) => {
    const previousEnd = groups[index - 1]?.range.newEnd ?? 0;
    const nextStart = groups[index + 1]?.range.newStart ?? texts.newText.ids.length;
    const start = Math.max(previousEnd, range.newStart - CONTEXT_TOKENS);
    const end = Math.min(nextStart, range.newEnd + CONTEXT_TOKENS);
    return {
      kind,
      ...getPageNumbers(range, texts),
      segments: listSegments(edits, texts, start, end),
    };
  });
}

export function createMovedPassage(move: Edit, texts: TextPair): ChangedPassage {
  const end = Math.min(move.newEnd, move.newStart + MOVED_EXCERPT_TOKENS);
  const segments = listSegments([], texts, move.newStart, end);
  return { kind: 'moved', ...getPageNumbers(move, texts), segments };
}

function getPageNumbers({ oldStart, newStart }: Edit, { oldText, newText }: TextPair) {
  return {
    oldPageNumber: oldText.getPageNumber(oldStart),
    newPageNumber: newText.getPageNumber(newStart),
  };
}

/** The new text from token `start` up to `end`, with `edits` marked in it. */
function listSegments(
  edits: Edit[],
  { oldText, newText }: TextPair,
  start: number,
  end: number,
): TextSegment[] {
  const segments: TextSegment[] = [];

  function appendTokens(
    type: TextSegment['type'],
    source: TokenizedText,
    from: number,
    to: number,
  ) {
    if (from === to) return;
    if (segments.length > 0 && source.hasSpaceBefore(from))
      segments.push({ type: 'context', text: ' ' });
    segments.push({ type, text: joinLines(source.getText(from, to)) });
  }

  if (start > 0) segments.push({ type: 'context', text: '…' });
  let contextStart = start;
  for (const { oldStart, oldEnd, newStart, newEnd } of edits) {
    appendTokens('context', newText, contextStart, newStart);
    appendTokens('removed', oldText, oldStart, oldEnd);
    appendTokens('added', newText, newStart, newEnd);
    contextStart = newEnd;
  }
  appendTokens('context', newText, contextStart, end);
  if (end < newText.ids.length) segments.push({ type: 'context', text: ' …' });
  return segments;
}
