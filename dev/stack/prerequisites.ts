import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { HOST } from '../addresses';

/** A problem with the machine, reported in one line and without a stack trace. */
export class SetupError extends Error {
  constructor(problem: string) {
    super(`${problem} See "Before you start" in README.md.`);
  }
}

/** The path of the first of `commands` that is on PATH. */
export function requireProgram(description: string, commands: string[]): string {
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath)
    throw new SetupError(`${description} is missing: no "${commands[0]}" command is on PATH.`);
  return programPath;
}

export async function assertPortFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} (${name}) is in use: stop the program that "lsof -i :${port}" names.`,
    );
  });
  await once(server.close(), 'close');
}
