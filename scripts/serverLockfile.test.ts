import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import { beforeAll, expect, it } from 'vitest';

import { resolveFromRoot } from './paths';
import { prepareServerBundle } from './serverBundle';
import { writeServerLockfile } from './serverLockfile';

const directory = resolveFromRoot('.cache/server-lockfile-test');

beforeAll(async () => {
  await prepareServerBundle('functions/src/production/index.ts', directory);
  await writeServerLockfile(directory);
});

it('npm finds no missing, invalid or extraneous package in the lockfile', async () => {
  const flags = ['--package-lock-only', '--all', '--json', '--offline'];
  const { stdout } = await execa('npm', ['ls', ...flags], { cwd: directory, reject: false });
  const { name, problems } = JSON.parse(stdout);
  expect({ name, problems }).toEqual({ name: 'quillane-functions', problems: undefined });
});

it('the lockfile pins every package by its hash', async () => {
  const lockfile = JSON.parse(await readFile(path.join(directory, 'package-lock.json'), 'utf8'));
  const locations = Object.keys(lockfile.packages);
  expect(locations.filter((location) => !lockfile.packages[location].integrity)).toEqual(['']);
});
