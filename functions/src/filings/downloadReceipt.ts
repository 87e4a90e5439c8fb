import { assertThat } from '../../../core/errors';
import { toSafeFileName } from '../../../core/fileNames';
import type { FileInfo } from '../../../core/schemas/file';
import { loadDocument } from '../documents/changeDocument';
import { readFile } from '../files/fileStore';
import { hashBytes } from '../files/hashBytes';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

async function loadReceipt(context: CallerContext, filingId: string): Promise<FileInfo> {
  const entry = await context.store.get('filings', filingId);
  assertThat(entry?.receipt, 'not_found');
  await loadDocument(context, entry.documentId);
  return entry.receipt;
}

export const receiptDownloadRoute: FileRoute<{ filingId: string }> = {
  name: 'receiptDownload',
  method: 'GET',
  async handle(context, { filingId }) {
    const receipt = await loadReceipt(context, filingId);
    const bytes = await readFile(context, receipt);
    assertThat(hashBytes(bytes) === receipt.sha256, 'receipt_changed');
    return {
      bytes,
      contentType: 'application/pdf',
      fileName: toSafeFileName(receipt.fileName, 'pdf'),
    };
  },
};

export const getReceiptUrl: CallHandler<'getReceiptUrl'> = async (context) => {
  await loadReceipt(context, context.input.filingId);
  return { url: createFileUrl(context, receiptDownloadRoute, context.input) };
};
