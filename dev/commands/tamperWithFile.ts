import type { DocumentRow } from '../../core/schemas/document';
import { alterStoredFile } from '../client/alterStoredFile';
import { getAdminDb } from '../stack/adminApp';
import { assertStackRunning } from '../stack/isStackRunning';
import { runCommand } from '../stack/runCommand';

runCommand(async () => {
  await assertStackRunning();
  const title = process.argv[2] ?? '';
  const db = getAdminDb();
  const { docs } = await db.collection('documents').where('title', '==', title).get();
  const fileIds = docs.flatMap((snapshot) => (snapshot.data() as DocumentRow).fileId ?? []);
  if (fileIds.length === 0) {
    console.error(
      `No document titled "${title}" has a file. Usage: npm run dev:tamper -- "<title>"`,
    );
    process.exitCode = 1;
    return;
  }

  for (const fileId of fileIds) await alterStoredFile(db, fileId);
  console.log(
    `Changed one byte of the stored file of "${title}". Open the document to see the result.`,
  );
});
