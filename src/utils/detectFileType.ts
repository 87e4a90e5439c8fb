export type FileType = 'pdf' | 'zip' | 'other';

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

export function detectFileType(bytes: Uint8Array): FileType {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTES));
  // An archive can begin with an uncompressed PDF.
  if (header.startsWith('PK\x03\x04')) return 'zip';
  return header.includes('%PDF-') ? 'pdf' : 'other';
}
