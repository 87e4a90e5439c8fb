import { create } from 'zustand';

/** Counts the requests that the security rules have refused. */
export const useAccessStore = create(() => ({ denialCount: 0 }));

export function recordAccessDenial(): void {
  useAccessStore.setState(({ denialCount }) => ({ denialCount: denialCount + 1 }));
}
