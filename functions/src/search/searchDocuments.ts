import { findEntries, loadRows } from './findEntries';
import type { CallHandler } from '../server/context';

const PAGE_SIZE = 20;

export const searchDocuments: CallHandler<'searchDocuments'> = async (context) => {
  // One extra entry shows whether another page exists.
  const entries = await findEntries(context, context.input, PAGE_SIZE + 1);
  const page = entries.slice(0, PAGE_SIZE);
  const cursorEntry = entries.length > PAGE_SIZE ? page.at(-1) : undefined;
  return { rows: await loadRows(context, page), nextCursor: cursorEntry?.id ?? null };
};
