import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface HostedSheet {
  id: string;
  title: string;
  content: ReactNode;
  /** A fixed height, for content that scrolls by itself. */
  isTall: boolean;
  isDismissible: boolean;
  onDismiss: () => void;
  /** False while the sheet animates out. */
  isOpen: boolean;
}

/** What `SheetHost` draws, from the lowest sheet to the top one. */
export const useSheetStore = create<{ sheets: HostedSheet[] }>(() => ({ sheets: [] }));

function updateSheets(update: (sheets: HostedSheet[]) => HostedSheet[]): void {
  useSheetStore.setState(({ sheets }) => ({ sheets: update(sheets) }));
}

/** Adds the sheet on top, or replaces the one that has its `id`. */
export function showSheet(sheet: HostedSheet): void {
  updateSheets((sheets) =>
    sheets.some(({ id }) => id === sheet.id)
      ? sheets.map((other) => (other.id === sheet.id ? sheet : other))
      : [...sheets, sheet],
  );
}

export function closeSheet(id: string): void {
  updateSheets((sheets) =>
    sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
  );
}

export function removeSheet(id: string): void {
  updateSheets((sheets) => sheets.filter((sheet) => sheet.id !== id || sheet.isOpen));
}

export function removeAllSheets(): void {
  updateSheets(() => []);
}

export function useHasOpenSheet(): boolean {
  return useSheetStore(({ sheets }) => sheets.some(({ isOpen }) => isOpen));
}
