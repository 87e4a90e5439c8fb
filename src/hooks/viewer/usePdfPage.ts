import { skipToken, useQuery } from '@tanstack/react-query';

import { useOpenedPdf } from './useOpenedPdf';
import type { Size } from '../../../core/scan/geometry';
import { DeviceError } from '../../device/DeviceError';
import type { OpenedPdf } from '../../device/pdfRenderer';
import type { CheckedFile } from '../../services/fileService';
import type { Loadable } from '../../types/loadable';

export interface PdfPage {
  pdf: OpenedPdf;
  pageNumber: number;
  size: Size;
}

/** Opens a fetched file, and measures one of its pages. */
export function usePdfPage(source: Loadable<CheckedFile>, pageNumber: number): Loadable<PdfPage> {
  const { data: pdf, error, refetch } = useOpenedPdf(source);
  const sizeQuery = useQuery({
    queryKey: ['pageSize', source.data?.sha256, pageNumber],
    queryFn: pdf ? () => pdf.getPageSize(pageNumber) : skipToken,
    staleTime: Infinity,
  });
  const { data: size, error: cause } = sizeQuery;
  return {
    data: pdf && size && { pdf, pageNumber, size },
    error: error ?? (cause && new DeviceError('viewer.openFailed', { cause })),
    refetch: error ? refetch : sizeQuery.refetch,
  };
}
