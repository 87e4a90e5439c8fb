import { DAY_MS } from '../../../core/durations';
import { assertAllowed, isAllowed } from '../../../core/engine/permissions';
import { loadDocument } from '../documents/changeDocument';
import { storePdf, type UploadParams } from '../files/storePdf';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { runUnitOfWork } from '../store/runUnitOfWork';

async function loadDocumentForFiling(context: CallerContext, documentId: string) {
  const state = await loadDocument(context, documentId);
  const userId = context.caller.id;
  const canRecordOutcome =
    isAllowed(state, userId, 'recordFilingOutcome') ||
    isAllowed(state, userId, 'correctFilingOutcome');
  if (!canRecordOutcome) assertAllowed(state, userId, 'recordFiling');
  return state;
}

export const receiptUploadRoute: FileRoute<UploadParams> = {
  name: 'receiptUpload',
  method: 'PUT',
  async handle(context, params, body) {
    const { documentId } = params;
    const state = await loadDocumentForFiling(context, documentId);
    const file = await storePdf(context, state, params.fileName, body);
    const deleteAt = context.clock.now() + DAY_MS;
    await runUnitOfWork(context, async ({ store }) =>
      store.save('receiptUploads', { id: file.fileId, documentId, file }, { deleteAt }),
    );
    return { json: { receiptId: file.fileId } };
  },
};

export const getReceiptUploadUrl: CallHandler<'getReceiptUploadUrl'> = async (context) => {
  await loadDocumentForFiling(context, context.input.documentId);
  return { url: createFileUrl(context, receiptUploadRoute, context.input) };
};
