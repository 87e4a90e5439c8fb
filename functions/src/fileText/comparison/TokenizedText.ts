import { UNSPACED_CHARACTER, WORD_CHARACTER } from '../../../../core/characterClasses';

/** A word with its hyphens, a number with its separators, or any other single character. */
const TOKEN = new RegExp(
  `${WORD_CHARACTER}(?:${WORD_CHARACTER}|(?<=\\p{L})-\\n?(?!${UNSPACED_CHARACTER})(?=\\p{L})|(?<=\\d)[.,](?=\\d))*|\\S\\p{M}*`,
  'gu',
);

/** The text of several pages as one sequence of tokens, so that a line or page break leaves no trace. */
export class TokenizedText {
  /** Equal for tokens that differ at most by their hyphens. */
  readonly ids: number[] = [];
  private readonly text: string;
  private readonly startOffsets: number[] = [];
  private readonly endOffsets: number[] = [];
  private readonly pageNumbers: number[] = [];

  /** Texts that are compared share `vocabulary`, which assigns the ids. */
  constructor(blocks: { pageNumber: number; text: string }[], vocabulary: Map<string, number>) {
    this.text = blocks.map(({ text }) => text).join('\n');
    let blockIndex = -1;
    let blockEnd = 0;
    for (const { 0: token, index: offset } of this.text.matchAll(TOKEN)) {
      while (offset >= blockEnd) blockEnd += (blocks[++blockIndex]?.text.length ?? 0) + 1;
      const key = token.length > 1 ? token.replace(/-\n?/g, '') : token;
      const id = vocabulary.get(key) ?? vocabulary.size;
      vocabulary.set(key, id);
      this.ids.push(id);
      this.startOffsets.push(offset);
      this.endOffsets.push(offset + token.length);
      this.pageNumbers.push(blocks[blockIndex]?.pageNumber ?? 1);
    }
  }

  /** The tokens from `start` up to `end`, with the white space between them. */
  getText(start: number, end: number): string {
    return start < end ? this.text.slice(this.startOffsets[start], this.endOffsets[end - 1]) : '';
  }

  hasSpaceBefore(index: number): boolean {
    return this.startOffsets[index] !== this.endOffsets[index - 1];
  }

  /** An `index` past the last token gives that token's page. */
  getPageNumber(index: number): number {
    return this.pageNumbers[index] ?? this.pageNumbers.at(-1) ?? 1;
  }
}
