import { findEdits } from './findEdits';
import { createMovedPassage, createPassages, groupEdits } from './passages';
import { type SeparatedFile, separateRunningLines } from './runningLines';
import { TokenizedText } from './TokenizedText';
import type { TextComparison } from '../../../../core/fileText/types';
import { LIMITS } from '../../../../core/limits';
import {
  type ExtractedPage,
  extractPages,
  joinPageText,
  listUnreadPageNumbers,
} from '../extraction/extractPages';

type TextBlocks = SeparatedFile['runningLines'];

export async function compareFiles(oldBytes: Buffer, newBytes: Buffer): Promise<TextComparison> {
  return comparePages(await extractPages(oldBytes), await extractPages(newBytes));
}

export function comparePages(oldPages: ExtractedPage[], newPages: ExtractedPage[]): TextComparison {
  const [oldFile, newFile] = separateRunningLines(oldPages, newPages);
  const unreadPages = {
    oldUnreadPageNumbers: listUnreadPageNumbers(oldFile.bodyPages),
    newUnreadPageNumbers: listUnreadPageNumbers(newFile.bodyPages),
  };
  const isComparable = [oldPages, newPages].every((pages) => pages.some((page) => page.isReadable));
  if (!isComparable) return { isComparable, passages: [], changeCount: 0, ...unreadPages };

  const margin = compareBlocks('margin', oldFile.runningLines, newFile.runningLines);
  const body = compareBlocks('body', listBodyBlocks(oldFile), listBodyBlocks(newFile));
  const passages = [...margin.changedPassages, ...body.changedPassages, ...body.movedPassages];
  return {
    isComparable,
    passages: passages.slice(0, LIMITS.changedPassages),
    changeCount: margin.changeCount + body.changeCount,
    ...unreadPages,
  };
}

function listBodyBlocks({ bodyPages }: SeparatedFile): TextBlocks {
  return bodyPages.map(({ pageNumber, lines }) => ({ pageNumber, text: joinPageText(lines) }));
}

function compareBlocks(kind: 'body' | 'margin', oldBlocks: TextBlocks, newBlocks: TextBlocks) {
  const vocabulary = new Map<string, number>();
  const texts = {
    oldText: new TokenizedText(oldBlocks, vocabulary),
    newText: new TokenizedText(newBlocks, vocabulary),
  };
  const { changes, moves } = findEdits(texts.oldText, texts.newText);
  const groups = groupEdits(changes);
  return {
    changeCount: groups.length,
    changedPassages: createPassages(kind, groups, texts, LIMITS.changedPassages),
    movedPassages: moves.map((move) => createMovedPassage(move, texts)),
  };
}
