import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import type { Loadable } from '../types/loadable';

interface LoadedProps<Data> {
  source: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, a failure with Retry, or the data. */
export function Loaded<Data>({ source, skeleton = <Skeleton />, children }: LoadedProps<Data>) {
  if (source.error) return <ErrorState error={source.error} onRetry={source.refetch} />;
  return source.data === undefined ? skeleton : children(source.data);
}
