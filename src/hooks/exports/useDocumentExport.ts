import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toSafeFileName } from '../../../core/fileNames';
import type { DocumentState } from '../../../core/schemas/document';
import type { ExportFormat } from '../../../core/schemas/exportedFile';
import { callServer } from '../../services/callService';
import { useAction } from '../useAction';
import { useSaveDownload } from '../useSaveDownload';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  'signed-copy': { extension: 'pdf', mimeType: 'application/pdf' },
  evidence: { extension: 'zip', mimeType: 'application/zip' },
};

/** Has the server build an export, and offers it as a file. */
export function useDocumentExport({ id: documentId, title }: DocumentState) {
  const { t } = useTranslation();
  const saveDownload = useSaveDownload();
  const [latestFormat, setLatestFormat] = useState<ExportFormat | null>(null);
  const [savedFormats, setSavedFormats] = useState<ExportFormat[]>([]);

  const action = useAction(async (format: ExportFormat, transfer) => {
    setLatestFormat(format);
    const [{ timeZone }] = getCalendars();
    const { url } = await callServer('getExportUrl', { documentId, format, timeZone });
    const { extension, mimeType } = FILE_TYPES[format];
    const name = toSafeFileName(t(`exporting.formats.${format}.fileName`, { title }), extension);
    const isSaved = await saveDownload(url, { name, mimeType }, transfer);
    if (isSaved) setSavedFormats((formats) => [...formats, format]);
  });

  return { ...action, busyFormat: action.isBusy ? latestFormat : null, savedFormats };
}
