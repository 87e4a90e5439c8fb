import { releaseUnsentFile, retainFile } from './fileStore';
import { storePdf, type UploadParams } from './storePdf';
import { attachFile } from '../../../core/engine/drafting';
import { assertAllowed } from '../../../core/engine/permissions';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import type { CallerContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { runUnitOfWork } from '../store/runUnitOfWork';

async function loadEditableDocument(context: CallerContext, documentId: string) {
  const state = await loadDocument(context, documentId);
  assertAllowed(state, context.caller.id, 'edit');
  return state;
}

export const uploadRoute: FileRoute<UploadParams> = {
  name: 'upload',
  method: 'PUT',
  async handle(requestContext, params, body) {
    const parent = await loadEditableDocument(requestContext, params.documentId);
    const file = await storePdf(requestContext, parent, params.fileName, body);

    // The engine checks owner and status again, because a Send may have committed during the upload.
    await runUnitOfWork(requestContext, async (context) => {
      const state = await loadDocument(context, params.documentId);
      // The SDK repeats a commit whose reply was lost, and the repeat then looks like a conflict.
      if (state.file?.fileId === file.fileId) return;
      stageTransition(context, state, (command) => attachFile(state, command, file));
      await Promise.all([retainFile(context, file.fileId), releaseUnsentFile(context, state)]);
    });
    return { json: { sha256: file.sha256, pageCount: file.pageCount } };
  },
};

export const getUploadUrl: CallHandler<'getUploadUrl'> = async (context) => {
  await loadEditableDocument(context, context.input.documentId);
  return { url: createFileUrl(context, uploadRoute, context.input) };
};
