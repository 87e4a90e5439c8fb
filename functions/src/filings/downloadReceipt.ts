import { createTransition } from '../../../core/engine/transition';
import { assertThat } from '../../../core/errors';
import { toSafeFileName } from '../../../core/fileNames';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import { readFile } from '../files/fileStore';
import { hashBytes } from '../files/hashBytes';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { runUnitOfWork } from '../store/runUnitOfWork';

async function loadReceipt(context: CallerContext, filingId: string) {
  const entry = await context.store.get('filings', filingId);
  assertThat(entry?.receipt, 'not_found');
  return { state: await loadDocument(context, entry.documentId), receipt: entry.receipt };
}

async function logReceiptDownload(context: CallerContext, filingId: string): Promise<void> {
  const { state, receipt } = await loadReceipt(context, filingId);
  stageTransition(context, state, () =>
    createTransition(state, { events: [{ action: 'receipt_downloaded', sha256: receipt.sha256 }] }),
  );
}

export const receiptDownloadRoute: FileRoute<{ filingId: string }> = {
  name: 'receiptDownload',
  method: 'GET',
  async handle(context, { filingId }) {
    const { receipt } = await loadReceipt(context, filingId);
    const bytes = await readFile(context, receipt);
    assertThat(hashBytes(bytes) === receipt.sha256, 'receipt_changed');
    await runUnitOfWork(context, (writeContext) => logReceiptDownload(writeContext, filingId));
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
