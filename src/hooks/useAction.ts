import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppParts } from './useAppParts';
import { AppError, assertThat } from '../../core/errors';
import { DeviceError } from '../device/DeviceError';
import { useNetworkStore } from '../stores/networkStore';

export interface ActionOptions<Input, Output> {
  onSuccess?: (output: Output, input: Input) => void;
  onError?: (error: Error) => void;
  /** False for work that stays on the device. */
  needsConnection?: boolean;
}

export interface Action<Input = void> {
  /** Does nothing while an earlier run is in progress. */
  run: (input: Input) => void;
  /** Runs again with the last input. */
  retry: () => void;
  reset: () => void;
  isBusy: boolean;
  error: Error | null;
}

/** Something that the user starts and waits for. Unexpected errors also go to the crash reporter. */
export function useAction<Input = void, Output = void>(
  perform: (input: Input) => Promise<Output>,
  { onSuccess, onError, needsConnection = true }: ActionOptions<Input, Output> = {},
): Action<Input> {
  const { crashReporter } = useAppParts();
  // A ref, because a second tap can arrive before the busy state has rendered.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn(input: Input) {
      assertThat(!needsConnection || !useNetworkStore.getState().isOffline, 'connection_needed');
      return perform(input);
    },
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError(error) {
      if (!(error instanceof AppError || error instanceof DeviceError))
        crashReporter.reportError(error);
      onError?.(error);
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  return {
    run,
    retry: () => run(mutation.variables as Input),
    reset: mutation.reset,
    isBusy: mutation.isPending,
    error: mutation.error,
  };
}
