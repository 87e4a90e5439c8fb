import { assertThat } from '../../../core/errors';
import type { FileInfo } from '../../../core/schemas/file';
import { retainFile } from '../files/fileStore';
import type { StoreContext } from '../server/context';

/** Keeps an uploaded receipt for good. It must belong to `documentId`, be unused, and not have been swept. */
export async function retainReceipt(
  context: StoreContext,
  documentId: string,
  receiptId: string | null,
): Promise<FileInfo | null> {
  if (receiptId === null) return null;
  const { store } = context;
  const [upload, fileHeader] = await Promise.all([
    store.get('receiptUploads', receiptId),
    store.get('files', receiptId),
  ]);
  assertThat(fileHeader && upload?.documentId === documentId, 'not_found');
  await retainFile(context, receiptId);
  store.delete('receiptUploads', receiptId);
  return upload.file;
}
