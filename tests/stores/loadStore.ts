import { readFile } from 'node:fs/promises';

import type { ServerHandle } from '../../dev/client/UserClient';

function reviveField(name: string, value: string) {
  if (name === 'bytes') return Buffer.from(value, 'base64');
  return name === 'deleteAt' ? new Date(value) : value;
}

/** `store` holds the records by collection, and `privateSections` the users' subcollections by path. */
export async function readStore(fileName: string) {
  const json = await readFile(`tests/stores/${fileName}`, 'utf8');
  const { privateSections = {}, ...store } = JSON.parse(json, reviveField);
  return { store, privateSections };
}

/** Writes a recorded store into the server's database, and returns its records by collection. */
export async function loadStore({ db }: ServerHandle, fileName: string) {
  const { store, privateSections } = await readStore(fileName);
  const batch = db.batch();
  for (const [name, records] of Object.entries(store)) {
    for (const record of records) batch.set(db.collection(name).doc(record.id), record);
  }
  for (const [path, record] of Object.entries(privateSections)) batch.set(db.doc(path), record);
  await batch.commit();
  return store;
}
