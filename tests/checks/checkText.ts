import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { readManifest } from './manifest';
import { createPageMatcher, indexPage } from '../../core/fileText/findMatches';
import { DEV_PDF_PROCESS } from '../../dev/server/devPdfProcess';
import { requireProgram } from '../../dev/stack/prerequisites';
import { runCommand } from '../../dev/stack/runCommand';
import { runPdfTask } from '../../functions/src/pdf/runPdfTask';

const USAGE = 'Usage: npm run check:text -- <directory with a manifest.tsv of file and expect>';
const MIN_FOUND_FRACTION = 0.95;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const RIGHT_TO_LEFT_LETTER = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u;
const MAX_LISTED_WORDS = 6;

/** Looks up each word that pdftotext reads, on the page where it reads it. */
async function checkFile(filePath: string) {
  const parts = { pdfProcessEntry: DEV_PDF_PROCESS };
  const { pageTexts } = await runPdfTask(parts, 'extractText', await readFile(filePath));
  const { stdout } = await execa('pdftotext', ['-cropbox', filePath, '-']);
  const results = stdout.split('\f').flatMap((expectedText, pageIndex) => {
    const page = indexPage(pageTexts[pageIndex] ?? '', pageIndex + 1);
    return (expectedText.match(WORD) ?? [])
      .filter((word) => !RIGHT_TO_LEFT_LETTER.test(word))
      .map((word) => ({ word, isFound: createPageMatcher(word)(page, 1).length > 0 }));
  });
  const missedWords = results.filter(({ isFound }) => !isFound).map(({ word }) => word);
  return { wordCount: results.length, missedWords };
}

function formatShare(foundCount: number, wordCount: number): string {
  if (wordCount === 0) return 'no words';
  return `${foundCount} of ${wordCount} words (${((100 * foundCount) / wordCount).toFixed(2)}%)`;
}

runCommand(async () => {
  const [directoryArgument] = process.argv.slice(2);
  assert(directoryArgument, USAGE);
  const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  const rows = await readManifest(directory, ['file', 'expect']);
  requireProgram('pdftotext, from Poppler,', ['pdftotext']);

  let totalWordCount = 0;
  let totalFoundCount = 0;
  for (const { file } of rows.filter((row) => row.expect === 'accept')) {
    const { wordCount, missedWords } = await checkFile(path.join(directory, file));
    const foundCount = wordCount - missedWords.length;
    const examples = [...new Set(missedWords)].slice(0, MAX_LISTED_WORDS).join(' ');
    console.log(
      `${file}: ${formatShare(foundCount, wordCount)}${examples && `; missed ${examples}`}`,
    );
    totalWordCount += wordCount;
    totalFoundCount += foundCount;
  }
  console.log(`\nFind gets ${formatShare(totalFoundCount, totalWordCount)}`);
  // Written so that a directory with no words fails.
  if (!(totalFoundCount / totalWordCount >= MIN_FOUND_FRACTION)) process.exitCode = 1;
});
