import type { Firestore } from 'firebase-admin/firestore';

/** Inverts the last byte of a stored file's first chunk, as someone with database access could. */
export async function alterStoredFile(db: Firestore, fileId: string): Promise<void> {
  const reference = db.collection('fileChunks').doc(`${fileId}_0`);
  const bytes = (await reference.get()).get('bytes') as Buffer;
  const lastIndex = bytes.length - 1;
  bytes.writeUInt8(bytes.readUInt8(lastIndex) ^ 0xff, lastIndex);
  await reference.update({ bytes });
}
