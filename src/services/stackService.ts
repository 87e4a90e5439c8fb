import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { createDraftUploader, type DraftUploader } from './draftService';
import { createIdempotentCaller } from './idempotentCaller';
import type { CallInput } from '../../core/contracts';
import { assertThat, hasErrorCode, isTransientError } from '../../core/errors';
import { suggestTitle } from '../../core/fileNames';
import type { DraftDetails } from '../../core/schemas/draftDetails';
import type { LocalFile, TransferOptions } from '../device/fileAccess';
import { useNetworkStore } from '../stores/networkStore';
import { CancelledError } from '../utils/CancelledError';

/** Enough to hide the round trips between files, and too few for any upload to stall. */
const CONCURRENCY = 3;

export type StackRoute = Pick<CallInput<'sendDocument'>, 'steps' | 'deadline' | 'message'>;

export interface StackItem {
  file: LocalFile;
  details: DraftDetails;
  uploader: DraftUploader;
  /** The last step that succeeded. A refused file takes no further step. */
  status: 'queued' | 'uploaded' | 'sent' | 'refused';
  documentId?: string;
  /** The document had been sent before the route was last edited. */
  hasEarlierRoute?: boolean;
  /** Why the next step failed. */
  error?: unknown;
}

/** Uploads and sends the documents of a stack. A failure stays with its item, and the others go on. */
export function createStack(workspaceId: string) {
  const store = createStore<{ items: StackItem[] }>(() => ({ items: [] }));
  const sendCall = createIdempotentCaller();
  const limit = pLimit(CONCURRENCY);

  function listItems(status: StackItem['status']): StackItem[] {
    return store.getState().items.filter((item) => item.status === status);
  }

  function updateItem({ file }: StackItem, changes: Partial<StackItem>): void {
    store.setState(({ items }) => ({
      items: items.map((item) =>
        item.file === file ? { ...item, error: undefined, ...changes } : item,
      ),
    }));
  }

  async function uploadItem(item: StackItem, transfer: TransferOptions): Promise<void> {
    if (transfer.signal.aborted) return;
    try {
      const documentId = await item.uploader.uploadDraft({ ...item, workspaceId }, transfer);
      updateItem(item, { status: 'uploaded', documentId });
    } catch (error) {
      if (error instanceof CancelledError) return;
      updateItem(item, { status: isTransientError(error) ? 'queued' : 'refused', error });
    }
    transfer.onProgress(1);
  }

  /** After a cancellation, the files that were not uploaded stay queued. */
  async function uploadItems({ signal, onProgress }: TransferOptions): Promise<void> {
    const items = listItems('queued');
    const fractions = items.map(() => 0);
    await limit.map(items, (item, index) =>
      uploadItem(item, {
        signal,
        onProgress(fraction) {
          fractions[index] = fraction;
          onProgress(fractions.reduce((sum, value) => sum + value) / items.length);
        },
      }),
    );
    if (signal.aborted) throw new CancelledError();
  }

  async function sendItem(item: StackItem, route: StackRoute, batchId: string): Promise<void> {
    const { documentId } = item;
    if (!documentId) return;
    try {
      // Send cannot be cancelled, so on a hanging network each remaining call would wait for its timeout.
      assertThat(!useNetworkStore.getState().isOffline, 'connection_needed', '`isOffline` is true');
      await sendCall('sendDocument', { ...route, documentId }, () => ({ batchId }));
      updateItem(item, { status: 'sent' });
    } catch (error) {
      // An earlier Send took effect and lost its reply. The edited route makes this a new request.
      const isAlreadySent = hasErrorCode(error, 'document_not_editable');
      updateItem(item, isAlreadySent ? { status: 'sent', hasEarlierRoute: true } : { error });
    }
  }

  /** Resolves to the number of documents sent. They share `batchId`, so each reader gets one mail. */
  async function sendItems(route: StackRoute, batchId: string): Promise<number> {
    const items = listItems('uploaded');
    if (items.length === 0) return 0;
    await limit.map(items, (item) => sendItem(item, route, batchId));
    // The server also releases the mail of a batch that is never finished.
    await Promise.allSettled([sendCall('finishBatch', { batchId })]);
    return items.length - listItems('uploaded').length;
  }

  return {
    store,
    uploadItems,
    sendItems,
    setItems(files: LocalFile[], details: DraftDetails): void {
      const items = files.map<StackItem>((file) => ({
        file,
        details: { ...details, title: suggestTitle(file.name) },
        uploader: createDraftUploader(),
        status: 'queued',
      }));
      store.setState({ items });
    },
    clearItems: () => store.setState({ items: [] }),
    async deleteUnsentDrafts(): Promise<void> {
      const items = [...listItems('queued'), ...listItems('uploaded')];
      await limit.map(items, ({ uploader }) => uploader.deleteDraft());
    },
  };
}
