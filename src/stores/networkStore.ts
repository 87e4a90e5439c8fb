import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useNetworkStore((store) => store.isOffline);
}
