import { type ComponentType, createElement, useEffect } from 'react';
import { create } from 'zustand';

import { AppError } from '../../core/errors';
import { LaunchScreen } from '../screens/system/LaunchScreen';
import { useIsOffline } from '../stores/networkStore';
import type { Loadable } from '../types/loadable';

/**
 * A module of screens that loads after the first screen. Unlike `React.lazy`, it renders a loaded
 * screen without suspending, and repeats a failed download.
 */
export function createScreenChunk<Screens extends object>(importScreens: () => Promise<Screens>) {
  const useChunkStore = create<{ screens?: Screens; error?: AppError }>(() => ({}));

  function loadChunk(): void {
    if (useChunkStore.getState().screens) return;
    useChunkStore.setState({ error: undefined });
    importScreens().then(
      (screens) => useChunkStore.setState({ screens }),
      (cause) => useChunkStore.setState({ error: new AppError('connection_needed', `${cause}`) }),
    );
  }

  /** Starts the download at mount, and again when the connection returns. */
  function useChunk(): Loadable<Screens> {
    const { screens, error = null } = useChunkStore();
    const isOffline = useIsOffline();
    useEffect(loadChunk, [isOffline]);
    return { data: screens, error, refetch: loadChunk };
  }

  function deferScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
    function DeferredScreen(props: object) {
      const { data: screens, error } = useChunk();
      if (!screens) return <LaunchScreen error={error} onRetry={loadChunk} />;
      return createElement(screens[name] as ComponentType, props);
    }
    return DeferredScreen as Screens[Name];
  }

  return { deferScreen, useChunk };
}
