import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAppParts } from './useAppParts';
import { assertThat } from '../../core/errors';
import type { TransferOptions } from '../device/fileAccess';
import { useNetworkStore } from '../stores/networkStore';
import { CancelledError } from '../utils/CancelledError';
import { isExpectedError } from '../utils/errorHandling';
import { bypassLeaveGuards } from '../utils/leaveGuardBypass';
import { roundProgress } from '../utils/roundProgress';

export interface ActionOptions<Input, Output> {
  /** The place to leave the screen after a save: a navigation that starts here asks no question. */
  onSuccess?: (output: Output, input: Input) => void;
  onError?: (error: Error) => void;
  /** False for work that stays on the device. */
  needsConnection?: boolean;
}

export interface Action<Input = void> {
  /** Does nothing while an earlier run is in progress. */
  run: (input: Input) => void;
  /** Runs again with the last input. A form replaces it through `useFormSubmission`. */
  retry: () => void;
  /** Present only while the work can be stopped, which is from `progress` 0 until it reaches 1. */
  cancel?: () => void;
  /** Clears the error. */
  reset: () => void;
  isBusy: boolean;
  /** The fraction that the running work has last reported, if any. */
  progress: number | null;
  error: Error | null;
}

/** An action that runs while the user goes on, and that a later action waits for. */
export interface AwaitableAction<Input = never> extends Action<Input> {
  /** Repeats a run that has failed. A new failure is shown as this action's, so it only cancels the caller. */
  waitForSuccess: () => Promise<void>;
}

/**
 * Something that the user starts and waits for. `perform` passes `transfer` on to an upload or a
 * download, which `cancel` or an unmount then aborts. Unexpected errors also go to the crash reporter.
 */
export function useAction<Input = void, Output = void>(
  perform: (input: Input, transfer: TransferOptions) => Promise<Output>,
  { onSuccess, onError, needsConnection = true }: ActionOptions<Input, Output> = {},
): AwaitableAction<Input> {
  const { crashReporter } = useAppParts();
  const [progress, setProgress] = useState<number | null>(null);
  // A ref, because a second tap can arrive before the busy state has rendered.
  const runningRef = useRef<AbortController>(null);
  const latestSuccessRef = useRef<Promise<boolean>>(null);
  useEffect(() => () => runningRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn({ input, signal }: { input: Input; signal: AbortSignal }) {
      assertThat(!needsConnection || !useNetworkStore.getState().isOffline, 'connection_needed');
      const onProgress = (fraction: number) => setProgress(roundProgress(fraction));
      return perform(input, { signal, onProgress });
    },
    onSuccess: (output, { input }) => bypassLeaveGuards(() => onSuccess?.(output, input)),
    onError(error) {
      if (error instanceof CancelledError) return;
      if (!isExpectedError(error)) crashReporter.reportError(error);
      onError?.(error);
    },
    onSettled() {
      runningRef.current = null;
    },
  });
  const { isPending, variables } = mutation;

  function run(input: Input): void {
    if (runningRef.current) return;
    runningRef.current = new AbortController();
    setProgress(null);
    latestSuccessRef.current = mutation
      .mutateAsync({ input, signal: runningRef.current.signal })
      .then(
        () => true,
        () => false,
      );
  }

  function retry(): void {
    run(variables?.input as Input);
  }

  async function waitForSuccess(): Promise<void> {
    if (mutation.isError) retry();
    if (!(await latestSuccessRef.current)) throw new CancelledError();
  }

  const isCancellable = isPending && progress !== null && progress < 1;
  return {
    run,
    retry,
    waitForSuccess,
    cancel: isCancellable ? () => runningRef.current?.abort() : undefined,
    reset() {
      if (!runningRef.current) mutation.reset();
    },
    isBusy: isPending,
    progress: isPending ? progress : null,
    error: mutation.error instanceof CancelledError ? null : mutation.error,
  };
}
