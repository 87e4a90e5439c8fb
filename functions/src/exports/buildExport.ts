import { buildEvidencePack } from './buildEvidencePack';
import { buildSignedCopy } from './buildSignedCopy';
import type { ExportSource } from './exportSource';
import { toSafeFileName } from '../../../core/fileNames';
import type { ExportFormat, SealedFileKind } from '../../../core/schemas/exportedFile';
import type { FileResponse } from '../server/fileUrl';

interface BuiltExport {
  download: FileResponse;
  /** The sealed PDF that the download is or contains. */
  sealedFile: { kind: SealedFileKind; bytes: Uint8Array };
}

/** The `export` task of the PDF process. */
export async function buildExport(
  format: ExportFormat,
  source: ExportSource,
): Promise<BuiltExport> {
  const { title } = source.evidence.document;
  if (format === 'signed-copy') {
    const bytes = await buildSignedCopy(source);
    return {
      download: { bytes, contentType: 'application/pdf', fileName: toSafeFileName(title, 'pdf') },
      sealedFile: { kind: 'signed-copy', bytes },
    };
  }

  const { zip, certificate } = await buildEvidencePack(source);
  return {
    download: {
      bytes: zip,
      contentType: 'application/zip',
      fileName: toSafeFileName(title, 'zip'),
    },
    sealedFile: { kind: 'certificate', bytes: certificate },
  };
}
