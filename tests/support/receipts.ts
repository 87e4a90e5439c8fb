import { createPdf } from './pdfs';
import { receiptUploadReplySchema } from '../../core/contracts/filings';
import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';

/** Resolves to the `receiptId` that a filing entry takes. */
export async function uploadReceipt(
  user: UserClient,
  documentId: string,
  bytes?: Buffer,
): Promise<string> {
  const { url } = await user.call('getReceiptUploadUrl', { documentId, fileName: 'receipt.pdf' });
  const body = new Uint8Array(bytes ?? (await createPdf()));
  const response = await fetchFileUrl(url, { method: 'PUT', body });
  return receiptUploadReplySchema.parse(await response.json()).receiptId;
}
