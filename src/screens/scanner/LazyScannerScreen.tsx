import { useQuery } from '@tanstack/react-query';

import { AppError } from '../../../core/errors';
import type { ScreenProps } from '../../navigation/types';
import { LaunchScreen } from '../system/LaunchScreen';

function importScanner() {
  return import('./ScannerScreen').catch((cause: unknown) => {
    throw new AppError('connection_needed', `The scanner module failed to load: ${cause}`);
  });
}

/** Loads the scanner's large libraries at first use. `React.lazy` could not retry a failed download. */
export function LazyScannerScreen(props: ScreenProps<'Scanner'>) {
  const scanner = useQuery({
    queryKey: ['scannerModule'],
    queryFn: importScanner,
    staleTime: Infinity,
  });
  if (!scanner.data) return <LaunchScreen error={scanner.error} onRetry={scanner.refetch} />;
  return <scanner.data.ScannerScreen {...props} />;
}
