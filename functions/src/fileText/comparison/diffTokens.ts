import { diffArrays } from 'diff';

import { findAnchors } from './findAnchors';

/** Myers's algorithm takes quadratic time in the number of edits, so it gets only this many at once. */
const MAX_EDIT_LENGTH = 80;
/** A range with more edits is divided at unique runs of tokens, of these lengths in turn. */
const ANCHOR_RUN_LENGTHS = [8, 3];

/** The old tokens from `oldStart` up to `oldEnd` became the new ones from `newStart` up to `newEnd`. */
export interface Edit {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

export function countEditedTokens({ oldStart, oldEnd, newStart, newEnd }: Edit): number {
  return oldEnd - oldStart + (newEnd - newStart);
}

/** The edits that turn `oldIds` into `newIds`, in order, in O(n log n). They need not be minimal. */
export function diffTokens(oldIds: number[], newIds: number[]): Edit[] {
  const edits: Edit[] = [];

  function trimEqualTokens({ oldStart, oldEnd, newStart, newEnd }: Edit): Edit {
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldStart] === newIds[newStart]) {
      oldStart++;
      newStart++;
    }
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldEnd - 1] === newIds[newEnd - 1]) {
      oldEnd--;
      newEnd--;
    }
    return { oldStart, oldEnd, newStart, newEnd };
  }

  /** A common word can split one inserted or removed sentence in two, and this joins the parts. */
  function appendEdit(edit: Edit): void {
    const previous = edits.at(-1);
    const joined =
      previous && trimEqualTokens({ ...previous, oldEnd: edit.oldEnd, newEnd: edit.newEnd });
    if (
      joined &&
      countEditedTokens(joined) <= countEditedTokens(previous) + countEditedTokens(edit)
    ) {
      edits.pop();
      if (countEditedTokens(joined) > 0) appendEdit(joined);
    } else {
      edits.push(edit);
    }
  }

  function diffRange(untrimmedRange: Edit, depth: number): void {
    const range = trimEqualTokens(untrimmedRange);
    if (countEditedTokens(range) === 0) return;
    const oldPart = oldIds.slice(range.oldStart, range.oldEnd);
    const newPart = newIds.slice(range.newStart, range.newEnd);
    if (oldPart.length === 0 || newPart.length === 0) return appendEdit(range);

    const minimalEdits = findMinimalEdits(oldPart, newPart, range);
    if (minimalEdits) return minimalEdits.forEach(appendEdit);
    const runLength = ANCHOR_RUN_LENGTHS[depth];
    if (runLength === undefined) return appendEdit(range);

    let { oldStart, newStart } = range;
    for (const { oldIndex, newIndex } of findAnchors(oldPart, newPart, runLength)) {
      const [oldEnd, newEnd] = [range.oldStart + oldIndex, range.newStart + newIndex];
      diffRange({ oldStart, oldEnd, newStart, newEnd }, depth + 1);
      [oldStart, newStart] = [oldEnd, newEnd];
    }
    diffRange({ ...range, oldStart, newStart }, depth + 1);
  }

  diffRange({ oldStart: 0, oldEnd: oldIds.length, newStart: 0, newEnd: newIds.length }, 0);
  return edits;
}

/** Undefined if the parts, which lie at `range`, differ by more than `MAX_EDIT_LENGTH` tokens. */
function findMinimalEdits(oldPart: number[], newPart: number[], range: Edit): Edit[] | undefined {
  let [oldEnd, newEnd] = [range.oldStart, range.newStart];
  return diffArrays(oldPart, newPart, { maxEditLength: MAX_EDIT_LENGTH })?.flatMap(
    ({ added, removed, count }) => {
      const [oldStart, newStart] = [oldEnd, newEnd];
      if (!added) oldEnd += count;
      if (!removed) newEnd += count;
      return added || removed ? [{ oldStart, oldEnd, newStart, newEnd }] : [];
    },
  );
}
