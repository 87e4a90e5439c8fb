import { countEditedTokens, diffTokens, type Edit } from './diffTokens';
import type { TokenizedText } from './TokenizedText';

/** A shorter run, such as "not", changes the meaning of the sentences that it moves between. */
const MIN_MOVED_TOKENS = 8;

/** The changes of wording, and the runs of text that stand elsewhere unchanged, such as footnotes. */
export function findEdits(oldText: TokenizedText, newText: TokenizedText) {
  const edits = addHyphenEdits(diffTokens(oldText.ids, newText.ids), oldText, newText).filter(
    // A narrow column breaks a word with no hyphen.
    ({ oldStart, oldEnd, newStart, newEnd }) =>
      oldText.getText(oldStart, oldEnd).replaceAll('\n', '') !==
      newText.getText(newStart, newEnd).replaceAll('\n', ''),
  );
  return separateMoves(edits, oldText, newText);
}

/** Token ids ignore hyphens, but "re-sign" differs from "resign" unless a line ends at the hyphen. */
function addHyphenEdits(edits: Edit[], oldText: TokenizedText, newText: TokenizedText): Edit[] {
  const allEdits: Edit[] = [];
  let oldStart = 0;
  let newStart = 0;

  function compareUpTo(oldLimit: number): void {
    for (; oldStart < oldLimit; oldStart++, newStart++) {
      const oldToken = oldText.getText(oldStart, oldStart + 1);
      const newToken = newText.getText(newStart, newStart + 1);
      if (oldToken !== newToken && !(oldToken + newToken).includes('\n'))
        allEdits.push({ oldStart, oldEnd: oldStart + 1, newStart, newEnd: newStart + 1 });
    }
  }

  for (const edit of edits) {
    compareUpTo(edit.oldStart);
    allEdits.push(edit);
    [oldStart, newStart] = [edit.oldEnd, edit.newEnd];
  }
  compareUpTo(oldText.ids.length);
  return allEdits;
}

function separateMoves(edits: Edit[], oldText: TokenizedText, newText: TokenizedText) {
  const longEdits = edits.filter((edit) => countEditedTokens(edit) >= MIN_MOVED_TOKENS);
  const getRemovedIds = ({ oldStart, oldEnd }: Edit) => oldText.ids.slice(oldStart, oldEnd);
  const removalsByKey = new Map(
    longEdits
      .filter(({ newStart, newEnd }) => newStart === newEnd)
      .map((removal) => [getUnorderedKey(getRemovedIds(removal)), removal]),
  );

  const changes = new Set(edits);
  const moves: Edit[] = [];
  for (const insertion of longEdits.filter(({ oldStart, oldEnd }) => oldStart === oldEnd)) {
    const insertedIds = newText.ids.slice(insertion.newStart, insertion.newEnd);
    const removal = removalsByKey.get(getUnorderedKey(insertedIds));
    if (removal && changes.has(removal) && isRotation(getRemovedIds(removal), insertedIds)) {
      changes.delete(removal);
      changes.delete(insertion);
      moves.push({ ...insertion, oldStart: removal.oldStart, oldEnd: removal.oldEnd });
    }
  }
  return { changes: [...changes], moves };
}

function getUnorderedKey(ids: number[]): string {
  return Int32Array.from(ids).sort().join();
}

/** Where neighbouring sentences begin alike, a diff can cut the same sentence at another word. */
function isRotation(ids: number[], otherIds: number[]): boolean {
  return `,${ids.join()},${ids.join()},`.includes(`,${otherIds.join()},`);
}
