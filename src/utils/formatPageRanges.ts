/** Ascending `pageNumbers` as "1–3, 7". */
export function formatPageRanges(pageNumbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageNumber of pageNumbers) {
    const range = ranges.at(-1);
    if (range?.last === pageNumber - 1) range.last = pageNumber;
    else ranges.push({ first: pageNumber, last: pageNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
