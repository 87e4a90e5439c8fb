import { setImmediate } from 'node:timers/promises';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { type BatchEntry, createBatchSender, runEntries } from './batchService';
import { callServer } from './callService';
import { recordServerTime } from './serverClock';
import { AppError } from '../../core/errors';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('./callService', () => ({ callServer: vi.fn() }));
vi.mock('./fileService', () => ({ fetchCheckedFile: vi.fn() }));

const SECRET_KEY = new Uint8Array(32).fill(7);
const ROW = { id: 'document', round: 1, sha256: 'a'.repeat(64) } as BatchEntry['row'];

function listRequests() {
  return vi.mocked(callServer).mock.calls.map(([, request]) => request);
}

/** Sends `entry`, which fails with `error`, and sends it again at the server time 60,000. */
async function sendTwice(entry: BatchEntry, error: AppError) {
  const sender = createBatchSender();
  vi.mocked(callServer).mockRejectedValueOnce(error);
  recordServerTime(0);
  await expect(sender.sendEntry(entry, ROW.sha256, SECRET_KEY)).rejects.toBe(error);
  recordServerTime(60_000);
  await sender.sendEntry(entry, ROW.sha256, SECRET_KEY);
  return listRequests();
}

beforeEach(() => {
  vi.mocked(callServer).mockReset();
});

describe('the entries of a batch', () => {
  const entries = Array<BatchEntry>(5).fill({ row: ROW, action: 'sign' });

  it('run three at a time', async () => {
    const runEntry = vi.fn(() => new Promise<void>(() => undefined));
    void runEntries(entries, new AbortController().signal, runEntry);
    await setImmediate();

    expect(runEntry).toHaveBeenCalledTimes(3);
  });

  it('do not start after a stop', async () => {
    const controller = new AbortController();
    const runEntry = vi.fn(async () => controller.abort());
    await runEntries(entries, controller.signal, runEntry);

    expect(runEntry).toHaveBeenCalledOnce();
  });
});

describe('a batch', () => {
  it('gives its actions and its end one batch id', async () => {
    const sender = createBatchSender();
    await sender.sendEntry({ row: ROW, action: 'approve' }, ROW.sha256, null);
    await sender.sendEntry({ row: ROW, action: 'sign' }, ROW.sha256, SECRET_KEY);
    await sender.finishBatch();

    const [batchId, ...laterIds] = listRequests().map((request) => request.batchId);
    expect(batchId).toEqual(expect.any(String));
    expect(laterIds).toEqual([batchId, batchId]);
  });

  it.each(['approve', 'sign'] as const)('repeats an unanswered %s unchanged', async (action) => {
    const [first, second] = await sendTwice(
      { row: ROW, action },
      new AppError('connection_needed'),
    );
    expect(second).toEqual(first);
  });

  it('makes a new signature after a refusal', async () => {
    const [, second] = await sendTwice({ row: ROW, action: 'sign' }, new AppError('key_revoked'));
    expect(second.signature.signedAt).toBeGreaterThanOrEqual(60_000);
  });
});

it('signs again if the signature of a lost request has expired', async () => {
  const sender = createBatchSender();
  const sendEntry = () => sender.sendEntry({ row: ROW, action: 'sign' }, ROW.sha256, SECRET_KEY);
  vi.mocked(callServer)
    .mockRejectedValueOnce(new AppError('connection_needed'))
    .mockRejectedValueOnce(new AppError('signature_time_invalid'));
  recordServerTime(0);
  await expect(sendEntry()).rejects.toThrow();

  recordServerTime(600_000);
  await sendEntry();

  expect(listRequests()[2].signature.signedAt).toBeGreaterThanOrEqual(600_000);
});
