import { callServer } from './callService';
import { assertExpectedFile, type FileReference } from './fileService';
import { downloadBytes, PDF_REPLY_TIMEOUT_MS } from './transferService';
import {
  createPageMatcher,
  type IndexedPage,
  indexPage,
  type TextMatch,
} from '../../core/fileText/findMatches';
import type { FileText, TextComparison } from '../../core/fileText/types';
import { mapInTimeSlices } from '../utils/mapInTimeSlices';

/** A phone's `TextDecoder` is written in JavaScript, so a long reply is decoded in time slices. */
const DECODED_CHUNK_BYTES = 16 * 1024;
const MAX_MATCH_COUNT = 500;

export interface TextIndex {
  pages: IndexedPage[];
  unreadPageNumbers: number[];
}

export interface FindResult {
  query: string;
  matches: TextMatch[];
  hasMore: boolean;
}

async function downloadJson<Reply>(url: string, signal: AbortSignal): Promise<Reply> {
  const bytes = await downloadBytes(url, { signal, replyTimeoutMs: PDF_REPLY_TIMEOUT_MS });
  const decoder = new TextDecoder();
  const chunks = Array.from({ length: Math.ceil(bytes.length / DECODED_CHUNK_BYTES) }, (_, index) =>
    bytes.slice(index * DECODED_CHUNK_BYTES, (index + 1) * DECODED_CHUNK_BYTES),
  );
  const parts = await mapInTimeSlices(chunks, (chunk) => decoder.decode(chunk, { stream: true }), {
    signal,
  });
  return JSON.parse(parts.join('')) as Reply;
}

export async function fetchTextIndex(
  { documentId, round, sha256 }: FileReference,
  signal: AbortSignal,
): Promise<TextIndex> {
  const reply = await callServer('getTextUrl', { documentId, round });
  assertExpectedFile(reply.sha256, sha256);
  const { pageTexts, unreadPageNumbers } = await downloadJson<FileText>(reply.url, signal);
  const pages = await mapInTimeSlices(
    [...pageTexts.entries()],
    ([pageIndex, text]) => indexPage(text, pageIndex + 1),
    { signal },
  );
  return { pages, unreadPageNumbers };
}

export async function findText(
  { pages }: TextIndex,
  query: string,
  signal: AbortSignal,
): Promise<FindResult> {
  const findMatches = createPageMatcher(query);
  const matches: TextMatch[] = [];
  // One match past the limit shows that there are more.
  const collectMatches = (page: IndexedPage) =>
    matches.push(...findMatches(page, MAX_MATCH_COUNT + 1 - matches.length));
  await mapInTimeSlices(pages, collectMatches, { signal });
  return {
    query,
    matches: matches.slice(0, MAX_MATCH_COUNT),
    hasMore: matches.length > MAX_MATCH_COUNT,
  };
}

/** Compares the file of the earlier `round` with the current round's, whose hash is `sha256`. */
export async function fetchComparison(
  { documentId, round, sha256 }: Required<FileReference>,
  signal: AbortSignal,
): Promise<TextComparison> {
  const reply = await callServer('getComparisonUrl', { documentId, round });
  assertExpectedFile(reply.sha256, sha256);
  return downloadJson(reply.url, signal);
}
