import { LIMITS } from './limits';
import { normalizeSingleLine } from './text';

/** File systems allow 255 bytes in a name. The rest is left for the extension. */
const MAX_BASE_NAME_BYTES = 240;

/** A name that every file system accepts, from a title or from a stored file's name. */
export function toSafeFileName(name: string, extension: string): string {
  const characters = [
    ...stripPdfExtension(normalizeSingleLine(name)).replace(/[\\/:*?"<>|]|^\./g, '_'),
  ];
  while (new TextEncoder().encode(characters.join('')).length > MAX_BASE_NAME_BYTES)
    characters.pop();
  return `${characters.join('') || 'document'}.${extension}`;
}

/** A valid title from a file's name. */
export function suggestTitle(fileName: string): string {
  const name = normalizeSingleLine(fileName);
  return (stripPdfExtension(name).trim() || name).slice(0, LIMITS.titleLength);
}

function stripPdfExtension(fileName: string): string {
  return fileName.replace(/\.pdf$/i, '');
}
