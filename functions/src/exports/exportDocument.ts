import { createEvidence, createGuestEvidence } from './evidence/createEvidence';
import { loadSigningRecords } from './evidence/signingRecords';
import type { ParsedCallInput } from '../../../core/contracts';
import { markGuestCopyExported } from '../../../core/engine/guestView';
import { assertAllowed } from '../../../core/engine/permissions';
import { createTransition } from '../../../core/engine/transition';
import { assertThat } from '../../../core/errors';
import { getCopyCheckLink } from '../../../core/links';
import type { DocumentState } from '../../../core/schemas/document';
import { commitDocumentChange, loadDocument } from '../documents/changeDocument';
import { hashBytes } from '../files/hashBytes';
import { readIntactFile } from '../files/readIntactFile';
import { runPdfTask } from '../pdf/runPdfTask';
import type { CallContext, CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';

type ExportContext = CallContext<'getExportUrl'>;

async function loadExportableDocument(context: ExportContext) {
  const state = await loadDocument(context, context.input.documentId, { allowGuest: true });
  assertAllowed(state, context.caller.id, 'export');
  assertThat(state.sentFile, 'file_missing');
  return { state, file: state.sentFile };
}

export const exportRoute: FileRoute<ParsedCallInput<'getExportUrl'>> = {
  name: 'export',
  method: 'GET',
  async handle(requestContext, input) {
    const context = { ...requestContext, input };
    const { state, file } = await loadExportableDocument(context);
    const [original, records] = await Promise.all([
      readIntactFile(context, state.id, file),
      loadSigningRecords(context, state),
    ]);

    const exportedAt = context.clock.now();
    const evidence = state.guestIds.includes(context.caller.id)
      ? createGuestEvidence(state, records, exportedAt)
      : createEvidence({ ...state, file }, records, exportedAt);
    const { download, sealedFile } = await runPdfTask(context, 'export', input.format, {
      original,
      evidence,
      credentials: context.getSealCredentials(),
      locale: { language: context.caller.language, timeZone: input.timeZone },
      checkUrl: getCopyCheckLink(context.settings.appUrl),
    });

    const record = {
      id: hashBytes(sealedFile.bytes),
      documentId: state.id,
      round: state.round,
      kind: sealedFile.kind,
      exportedAt,
    };
    const logExport = (latestState: DocumentState) =>
      createTransition(markGuestCopyExported(latestState, context.caller.id), {
        events: [{ action: 'exported', detail: input.format }],
        records: [{ collection: 'exportedFiles', record }],
      });
    await commitDocumentChange(context, state.id, logExport, { allowGuest: true });
    return download;
  },
};

export const getExportUrl: CallHandler<'getExportUrl'> = async (context) => {
  await loadExportableDocument(context);
  return { url: createFileUrl(context, exportRoute, context.input) };
};
