import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOffline: false, bannerHeight: 0 }));

export function useIsOffline(): boolean {
  return useNetworkStore((store) => store.isOffline);
}
