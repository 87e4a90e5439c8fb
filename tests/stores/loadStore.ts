import { readFile } from 'node:fs/promises';

import type { ServerHandle } from '../../dev/client/UserClient';

/** Writes a recorded store into the server's database, and returns its records by collection. */
export async function loadStore({ db }: ServerHandle, fileName: string) {
  const store = JSON.parse(await readFile(`tests/stores/${fileName}`, 'utf8'), (key, value) =>
    key === 'bytes' ? Buffer.from(value, 'base64') : value,
  );
  const batch = db.batch();
  for (const [name, records] of Object.entries(store)) {
    for (const record of records) batch.set(db.collection(name).doc(record.id), record);
  }
  await batch.commit();
  return store;
}
