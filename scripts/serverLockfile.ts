import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveFromRoot } from './paths';

interface LockedPackage {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** By location, such as `node_modules/a/node_modules/b`. The root package's location is ''. */
type LockedPackages = Record<string, LockedPackage>;

function listDependencyNames(lockedPackage: LockedPackage): string[] {
  const { dependencies, optionalDependencies, peerDependencies, peerDependenciesMeta } =
    lockedPackage;
  const requiredPeerNames = Object.keys({ ...peerDependencies }).filter(
    (name) => !peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...dependencies, ...optionalDependencies }), ...requiredPeerNames];
}

/** Node's resolution: the nearest `node_modules` at or above `directory` that holds `name`. */
function resolvePackage(
  packages: LockedPackages,
  directory: string,
  name: string,
): [location: string, LockedPackage] {
  const location = path.posix.join(directory, 'node_modules', name);
  const lockedPackage = packages[location];
  if (lockedPackage) return [location, lockedPackage];
  if (directory === '.') throw new Error(`package-lock.json has no entry "${location}"`);
  return resolvePackage(packages, path.posix.dirname(directory), name);
}

/**
 * Writes the part of the root's lockfile that the package in `directory` needs, so that a deploy
 * installs the versions that the tests ran on. npm has no command that extracts it.
 */
export async function writeServerLockfile(directory: string): Promise<void> {
  const manifest = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  const rootLockfile = JSON.parse(await readFile(resolveFromRoot('package-lock.json'), 'utf8'));

  const packages = new Map<string, LockedPackage>([['', manifest]]);
  // The loop also visits the entries that it adds.
  for (const [location, lockedPackage] of packages) {
    for (const name of listDependencyNames(lockedPackage))
      packages.set(...resolvePackage(rootLockfile.packages, location, name));
  }

  const { name, version } = manifest;
  const lockfile = { ...rootLockfile, name, version, packages: Object.fromEntries(packages) };
  await writeFile(path.join(directory, 'package-lock.json'), JSON.stringify(lockfile, null, 2));
}
