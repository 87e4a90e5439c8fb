/** The start of a run of tokens that occurs once in each sequence. */
interface Anchor {
  oldIndex: number;
  newIndex: number;
}

const REPEATED = -1;
const FNV_PRIME = 0x01000193;

/**
 * The longest chain of unique runs of `runLength` tokens that has the same order in both sequences,
 * as in patience diff. Runs are compared by hash, so the caller must still compare the tokens.
 */
export function findAnchors(oldIds: number[], newIds: number[], runLength: number): Anchor[] {
  const newIndexes = indexRuns(newIds, runLength);
  const anchors: Anchor[] = [];
  for (const [hash, oldIndex] of indexRuns(oldIds, runLength)) {
    const newIndex = newIndexes.get(hash) ?? REPEATED;
    if (oldIndex !== REPEATED && newIndex !== REPEATED) anchors.push({ oldIndex, newIndex });
  }
  return findLongestChain(anchors);
}

/** The index of each run by its hash, in ascending order. */
function indexRuns(ids: number[], runLength: number): Map<number, number> {
  const indexes = new Map<number, number>();
  for (let start = 0; start + runLength <= ids.length; start++) {
    let hash = 0;
    for (let index = start; index < start + runLength; index++)
      hash = Math.imul(hash ^ (hash >>> 15) ^ (ids[index] ?? 0), FNV_PRIME);
    indexes.set(hash, indexes.has(hash) ? REPEATED : start);
  }
  return indexes;
}

/** The longest increasing subsequence by `newIndex`, in O(n log n). */
function findLongestChain(anchors: Anchor[]): Anchor[] {
  interface Link {
    anchor: Anchor;
    previous: Link | undefined;
  }
  // `tails[n]` ends the chain of n + 1 anchors whose last `newIndex` is the smallest.
  const tails: Link[] = [];
  for (const anchor of anchors) {
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((tails[middle]?.anchor.newIndex ?? 0) < anchor.newIndex) low = middle + 1;
      else high = middle;
    }
    tails[low] = { anchor, previous: tails[low - 1] };
  }

  const chain: Anchor[] = [];
  for (let link = tails.at(-1); link; link = link.previous) chain.push(link.anchor);
  return chain.reverse();
}
