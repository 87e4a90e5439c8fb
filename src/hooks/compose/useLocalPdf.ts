import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LocalFile } from '../../device/fileAccess';
import type { OpenedPdf, PdfFile } from '../../device/pdfRenderer';
import { hashFileBytes } from '../../services/fileService';
import { useOpenedPdf } from '../viewer/useOpenedPdf';

async function readPdfFile(file: LocalFile): Promise<PdfFile> {
  const bytes = await file.readBytes();
  return { bytes, sha256: await hashFileBytes(bytes) };
}

/** Opens a picked file for a preview. One that cannot be opened has none; its upload names the cause. */
export function useLocalPdf(file: LocalFile): OpenedPdf | undefined {
  // A picked file has no id that could key a query.
  const { data, error, mutate: readFile } = useMutation({ mutationFn: readPdfFile });
  useEffect(() => readFile(file), [readFile, file]);
  return useOpenedPdf({ data, error, refetch: () => readFile(file) }).data;
}
