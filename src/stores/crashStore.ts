import { create } from 'zustand';

/** After a restart from the crash screen, the navigator must not restore the crashed screen from the URL. */
export const useCrashStore = create(() => ({ hasRestarted: false }));
