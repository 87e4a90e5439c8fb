import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';

import { execa } from 'execa';
import pRetry from 'p-retry';

import { SetupError } from './prerequisites';

/** The system reuses a process id, so only the id and the start time together identify a process. */
interface ProcessIdentity {
  pid: number;
  startTime: string;
}

interface ProcessRecord {
  owner: ProcessIdentity;
  descendants: ProcessIdentity[];
}

const EXIT_POLLING = { retries: 50, factor: 1, minTimeout: 100 };

/** Empty where there is no `ps`, so that no process is ever ended on a guess. */
async function listLiveProcesses() {
  const { stdout = '' } = await execa('ps', ['-A', '-o', 'pid,ppid,state,lstart'], {
    env: { LC_ALL: 'C', TZ: 'UTC' },
    reject: false,
  });
  return [...stdout.matchAll(/^ *(\d+) +(\d+) +(\S)\S* +(.+)$/gm)]
    .filter(([, , , state]) => state !== 'Z')
    .map(([, pid, parentPid, , startTime = '']) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      startTime,
    }));
}

async function listSurvivingPids(identities: ProcessIdentity[]): Promise<number[]> {
  const processes = await listLiveProcesses();
  const startTimes = new Map(processes.map(({ pid, startTime }) => [pid, startTime]));
  return identities
    .filter(({ pid, startTime }) => startTimes.get(pid) === startTime)
    .map(({ pid }) => pid);
}

/** Writes the process `ownerPid` and all its descendants to `recordPath`, for `endLeftovers`. */
export async function recordProcessTree(recordPath: string, ownerPid: number): Promise<void> {
  const processes = await listLiveProcesses();
  const tree = processes.filter(({ pid }) => pid === ownerPid);
  for (const { pid } of tree) tree.push(...processes.filter(({ parentPid }) => parentPid === pid));
  const [owner, ...descendants] = tree;
  if (!owner) return;
  const record: ProcessRecord = { owner, descendants };
  await writeFile(`${recordPath}.next`, JSON.stringify(record));
  await rename(`${recordPath}.next`, recordPath);
}

/** Ends the recorded processes that have outlived their owner, and resolves to their ids. */
export async function endLeftovers(recordPath: string): Promise<number[]> {
  if (!existsSync(recordPath)) return [];
  const { owner, descendants } = JSON.parse(await readFile(recordPath, 'utf8')) as ProcessRecord;
  const pids = await listSurvivingPids([owner, ...descendants]);
  if (pids.includes(owner.pid))
    throw new SetupError(`Quillane is already running; "kill ${owner.pid}" stops it.`);

  for (const pid of pids) killProcess(pid);
  await pRetry(async () => {
    const remainingPids = await listSurvivingPids(descendants);
    if (remainingPids.length > 0)
      throw new SetupError(`Processes ${remainingPids.join(', ')} of an earlier run did not end.`);
  }, EXIT_POLLING);
  return pids;
}

function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    // A child can exit by itself as soon as its parent is killed.
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}
