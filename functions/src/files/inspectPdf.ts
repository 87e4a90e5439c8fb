import { AppError, assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

/** Judges a file by its content. Throws the upload code for a file that a signer could not read. */
export async function inspectPdf(bytes: Buffer): Promise<{ pageCount: number }> {
  assertThat(bytes.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-'), 'not_a_pdf');
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }).catch(
    (error: Error) => {
      throw new AppError(error.name === 'PasswordException' ? 'pdf_password' : 'pdf_damaged');
    },
  );
  const pageCount = pdf.numPages;
  await pdf.loadingTask.destroy();
  assertThat(pageCount <= LIMITS.filePages, 'pdf_too_many_pages');
  return { pageCount };
}
