import { useCallback, useEffect, useRef, useState } from 'react';

import { useUnlockFlow } from './useUnlockFlow';
import { AppError, assertThat, hasErrorCode, isTransientError } from '../../../core/errors';
import type { DocumentRow } from '../../../core/schemas/document';
import type { Bytes } from '../../device/fileAccess';
import {
  type BatchEntry,
  checkEntryFile,
  createBatchSender,
  runEntries,
} from '../../services/batchService';
import { CancelledError } from '../../utils/CancelledError';
import { playSuccessHaptic } from '../../utils/haptics';
import { useAction } from '../useAction';
import { useAppParts } from '../useAppParts';
import { useBackgroundCall } from '../useBackgroundCall';
import { useSession } from '../useSession';

interface BatchResult {
  /** `unconfirmed`: no answer arrived, so the action may or may not have taken effect. */
  status: 'queued' | 'running' | 'succeeded' | 'unconfirmed' | 'failed';
  error?: unknown;
}

export type BatchItem = BatchEntry & BatchResult;
export type Batch = ReturnType<typeof useBatch>;

/** A refusal is final for this batch, except `key_revoked`, which a new key resolves. */
function isRunnable({ status, error }: BatchItem): boolean {
  return status === 'queued' || status === 'unconfirmed' || hasErrorCode(error, 'key_revoked');
}

/** Approves or signs `rows` after one confirmation. Another `submit` continues with what is left. */
export function useBatch(rows: DocumentRow[]) {
  const { crashReporter } = useAppParts();
  const userId = useSession().user.id;
  const [sender] = useState(createBatchSender);
  const [items, setItems] = useState(() =>
    rows.map((row): BatchItem => ({
      row,
      action: row.pendingSignerIds.includes(userId) ? 'sign' : 'approve',
      status: 'queued',
    })),
  );
  const [phase, setPhase] = useState<'review' | 'running' | 'finished'>('review');
  const reportIntegrityFailure = useBackgroundCall('reportIntegrityFailure');
  const stopControllerRef = useRef<AbortController>(null);
  const runnableItems = items.filter(isRunnable);
  const needsKey = runnableItems.some(({ action }) => action === 'sign');

  function setResult({ row, action }: BatchEntry, result: BatchResult): void {
    setItems((current) =>
      current.map((item) => (item.row === row ? { row, action, ...result } : item)),
    );
  }

  async function runEntry(
    entry: BatchEntry,
    secretKey: Bytes | null,
    signal: AbortSignal,
  ): Promise<BatchResult> {
    try {
      const { sha256, isIntact } = await checkEntryFile(entry, signal);
      if (!isIntact) reportIntegrityFailure({ documentId: entry.row.id });
      assertThat(
        isIntact,
        'file_changed',
        `The file hashes to ${sha256}, not to ${entry.row.sha256}`,
      );
      if (signal.aborted) return { status: 'queued' };
      await sender.sendEntry(entry, sha256, secretKey);
      return { status: 'succeeded' };
    } catch (error) {
      if (error instanceof CancelledError) return { status: 'queued' };
      if (!(error instanceof AppError)) crashReporter.reportError(error);
      return { status: isTransientError(error) ? 'unconfirmed' : 'failed', error };
    }
  }

  async function runBatch(secretKey: Bytes | null): Promise<void> {
    stopControllerRef.current = new AbortController();
    const { signal } = stopControllerRef.current;
    setPhase('running');
    const retriedItems = runnableItems.filter(({ status }) => status !== 'queued');
    for (const item of retriedItems) setResult(item, { status: 'queued' });
    let succeededCount = 0;
    await runEntries(runnableItems, signal, async (entry) => {
      setResult(entry, { status: 'running' });
      const result = await runEntry(entry, secretKey, signal);
      setResult(entry, result);
      if (result.status === 'succeeded') succeededCount += 1;
    });
    if (succeededCount === runnableItems.length) playSuccessHaptic();
    await sender.finishBatch().finally(() => setPhase('finished'));
  }

  /** Aborts the downloads in progress. An action that has already been sent still finishes. */
  const requestStop = useCallback(() => stopControllerRef.current?.abort(), []);
  useEffect(() => requestStop, [requestStop]);

  const flow = useUnlockFlow(runBatch);
  const approval = useAction(() => runBatch(null));

  return {
    items,
    runnableItems,
    phase,
    needsKey,
    flow,
    isBusy: flow.isBusy || approval.isBusy,
    error: flow.error ?? approval.error,
    submit() {
      if (needsKey) return flow.submit();
      flow.clearError();
      approval.run();
    },
    requestStop,
  };
}
