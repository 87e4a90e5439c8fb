import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}
