import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineBanner } from './components/OfflineBanner';
import { Overlays } from './components/Overlays';
import { ThemedRoot } from './components/ThemedRoot';
import { AppPartsContext } from './hooks/useAppParts';
import { useAppStartup } from './hooks/useAppStartup';
import { SessionGate } from './navigation/SessionGate';
import { CrashScreen } from './screens/system/CrashScreen';
import type { AppParts } from './types/appParts';

// Results are dropped with their screen, and a failure shows at once, with Retry.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: 0,
      retry: false,
      refetchOnWindowFocus: false,
      refetchOnReconnect: true,
      networkMode: 'always',
    },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
});

export function App({ parts }: { parts: AppParts }) {
  const isReady = useAppStartup();
  const { Overlay, crashReporter, device } = parts;
  // An incoming file needs the translations, for its default name and for a refusal.
  useEffect(() => (isReady ? device.attachToWindow?.() : undefined), [device, isReady]);
  if (!isReady) return null;

  return (
    <AppPartsContext value={parts}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemedRoot>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => crashReporter.reportError(error)}
            >
              <Overlays>
                <OfflineBanner />
                <SessionGate />
                {Overlay && <Overlay />}
              </Overlays>
            </ErrorBoundary>
          </ThemedRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </AppPartsContext>
  );
}
