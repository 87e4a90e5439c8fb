import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineBanner } from './components/OfflineBanner';
import { Toast } from './components/Toast';
import { toPaperTheme } from './constants/libraryThemes';
import { AppPartsContext } from './hooks/useAppParts';
import { useAppStartup } from './hooks/useAppStartup';
import { createStylesHook, useTheme } from './hooks/useTheme';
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
  const styles = useStyles();
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const { Overlay, crashReporter } = parts;
  if (!isReady) return null;

  return (
    <AppPartsContext value={parts}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeProvider theme={paperTheme}>
            <View style={styles.root}>
              <OfflineBanner />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => crashReporter.reportError(error)}
              >
                <SessionGate />
              </ErrorBoundary>
              {Overlay && <Overlay />}
              <Toast />
            </View>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </AppPartsContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
