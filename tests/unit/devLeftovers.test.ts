import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';

import { HOST } from '../../dev/addresses';
import { endLeftovers, recordProcessTree } from '../../dev/stack/leftovers';

/** Replies to one request, and then exits. */
const SERVER_SOURCE = `
  const server = http.createServer((_, response) => response.end('alive', () => process.exit()));
  server.listen(0, '${HOST}', () => process.send({ pid: process.pid, port: server.address().port }));
`;
/** Starts the server in a process group of its own, as the Firebase CLI starts Java. */
const OWNER_SOURCE = `
  child_process
    .spawn(process.execPath, ['-e', ${JSON.stringify(SERVER_SOURCE)}], {
      detached: true,
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    })
    .on('message', (message) => process.send(message));
`;

async function startRecordedRun() {
  const directory = await mkdtemp(path.join(tmpdir(), 'quillane-test-'));
  const recordPath = path.join(directory, 'processes.json');
  const owner = execa(process.execPath, ['-e', OWNER_SOURCE], { ipc: true, reject: false });
  const { pid: serverPid, port } = (await owner.getOneMessage()) as { pid: number; port: number };
  await recordProcessTree(recordPath, Number(owner.pid));

  const requestServer = async () => (await fetch(`http://${HOST}:${port}`)).text();
  async function killOwner(): Promise<void> {
    owner.kill('SIGKILL');
    await owner;
  }
  onTestFinished(async () => {
    await Promise.allSettled([killOwner(), requestServer(), rm(directory, { recursive: true })]);
  });
  return { recordPath, ownerPid: owner.pid, serverPid, killOwner, requestServer };
}

it('ends the detached process of a run that was killed', async () => {
  const { recordPath, serverPid, killOwner, requestServer } = await startRecordedRun();
  await killOwner();
  expect(await endLeftovers(recordPath)).toEqual([serverPid]);
  await expect(requestServer()).rejects.toThrow('fetch failed');
});

it('names a run that is still alive, and ends none of its processes', async () => {
  const { recordPath, ownerPid, requestServer } = await startRecordedRun();
  await expect(endLeftovers(recordPath)).rejects.toThrow(`kill ${ownerPid}`);
  expect(await requestServer()).toBe('alive');
});

it('does not end a process that has a recorded id but another start time', async () => {
  const { recordPath, killOwner, requestServer } = await startRecordedRun();
  await killOwner();
  const record = JSON.parse(await readFile(recordPath, 'utf8'));
  record.descendants[0].startTime = 'Thu Jan  1 00:00:00 2026';
  await writeFile(recordPath, JSON.stringify(record));
  expect(await endLeftovers(recordPath)).toEqual([]);
  expect(await requestServer()).toBe('alive');
});
