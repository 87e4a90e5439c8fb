import { create } from 'zustand';

export const useSheetStore = create(() => ({ openCount: 0 }));
