import { readFile } from './fileStore';
import { hashStoredFile } from './hashStoredFile';
import { loadVisibleFile } from './visibleFile';
import { toSafeFileName } from '../../../core/fileNames';
import type { FileInfo } from '../../../core/schemas/file';
import { commitView } from '../documents/stageView';
import type { CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

export const downloadRoute: FileRoute<{ documentId: string; file: FileInfo }> = {
  name: 'download',
  method: 'GET',
  async handle(context, { documentId, file }) {
    const viewCommit = commitView(context, documentId, { source: 'download', file });
    const fileRead = readFile(context, file);
    // A refusal also waits for the read, so that the instance's concurrency bounds its memory.
    await Promise.allSettled([viewCommit, fileRead]);
    // No byte is sent unless the view is in the audit log.
    await viewCommit;
    return {
      bytes: await fileRead,
      contentType: 'application/pdf',
      fileName: toSafeFileName(file.fileName, 'pdf'),
    };
  },
};

export const getFileUrl: CallHandler<'getFileUrl'> = async (context) => {
  const { input } = context;
  const { file } = await loadVisibleFile(context, input);
  return {
    url: createFileUrl(context, downloadRoute, { documentId: input.documentId, file }),
    sha256: file.sha256,
    storedSha256: input.checkStoredCopy ? await hashStoredFile(context, file) : null,
    serverTime: context.clock.now(),
  };
};
