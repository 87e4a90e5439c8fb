import { create } from 'zustand';

import type { LocalFile } from '../device/fileAccess';

/** Carries a dropped file to the New document screen, since route params must be serializable. */
export const useDroppedFileStore = create<{ file: LocalFile | null }>(() => ({ file: null }));
