import { beforeEach, expect, it, vi } from 'vitest';

import { callServer } from './callService';
import { createStack } from './stackService';
import { AppError } from '../../core/errors';
import type { LocalFile } from '../device/fileAccess';
import { useNetworkStore } from '../stores/networkStore';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('./callService', () => ({ callServer: vi.fn() }));
vi.mock('./draftService', () => ({
  createDraftUploader: () => ({ uploadDraft: async ({ file }: { file: LocalFile }) => file.name }),
}));

const FILE_COUNT = 12;

async function sendStack() {
  const stack = createStack('workspace');
  const files = Array.from({ length: FILE_COUNT }, (_, index) => ({ name: `${index}.pdf` }));
  stack.setItems(files as LocalFile[], {
    title: '',
    kind: 'invoice',
    folderId: null,
    counterparty: null,
    isConfidential: false,
  });
  await stack.uploadItems({ signal: new AbortController().signal, onProgress: vi.fn() });
  const sentCount = await stack.sendItems({ steps: [] }, 'batch');
  return { sentCount, items: stack.store.getState().items };
}

beforeEach(() => {
  vi.mocked(callServer).mockReset();
  useNetworkStore.setState({ isOffline: false });
});

it('sends the other documents after one request is lost', async () => {
  vi.mocked(callServer).mockRejectedValueOnce(new AppError('connection_needed'));

  expect((await sendStack()).sentCount).toBe(FILE_COUNT - 1);
});

it('fails the remaining documents without a request once the app is offline', async () => {
  vi.mocked(callServer).mockImplementation(async () => {
    useNetworkStore.setState({ isOffline: true });
    throw new AppError('connection_needed');
  });

  const { items } = await sendStack();

  const sendCalls = vi.mocked(callServer).mock.calls.filter(([name]) => name === 'sendDocument');
  expect(sendCalls).toHaveLength(1);
  expect(items.at(-1)).toMatchObject({ status: 'uploaded', error: { code: 'connection_needed' } });
});

it('counts a document that an earlier request has sent as sent, with the earlier route', async () => {
  vi.mocked(callServer).mockRejectedValueOnce(new AppError('document_not_editable'));

  const { sentCount, items } = await sendStack();

  expect(sentCount).toBe(FILE_COUNT);
  expect(items[0]).toMatchObject({ status: 'sent', hasEarlierRoute: true, error: undefined });
});
