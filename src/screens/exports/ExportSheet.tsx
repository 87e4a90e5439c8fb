import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOption } from './ExportOption';
import { hasErrorCode } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { type ExportFormat, exportFormatSchema } from '../../../core/schemas/exportedFile';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { TransferProgress } from '../../components/TransferProgress';
import { useDocumentExport } from '../../hooks/exports/useDocumentExport';

interface ExportSheetProps {
  state: DocumentState;
  /** Exported as soon as the sheet opens. */
  initialFormat: ExportFormat;
  onClose: () => void;
}

export function ExportSheet({ state, initialFormat, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const exportAction = useDocumentExport(state);
  const { busyFormat, savedFormats, error } = exportAction;
  const startExport = useEffectEvent(() => exportAction.run(initialFormat));
  useEffect(() => startExport(), []);

  return (
    <Sheet
      title={t('exporting.title')}
      footer={
        exportAction.isBusy && (
          <TransferProgress label={t('common.downloading')} action={exportAction} />
        )
      }
      onClose={onClose}
    >
      {hasErrorCode(error, 'file_changed') ? (
        <Callout tone="danger" icon="alert-circle-outline" message={t('exporting.fileChanged')} />
      ) : (
        <ActionError action={exportAction} />
      )}
      {exportFormatSchema.options.map((format) => (
        <ExportOption
          key={format}
          format={format}
          isBusy={busyFormat === format}
          isSaved={savedFormats.includes(format)}
          disabled={busyFormat !== null && busyFormat !== format}
          onPress={() => exportAction.run(format)}
        />
      ))}
      <AppText variant="caption" isSecondary>
        {t('exporting.auditNote')}
      </AppText>
    </Sheet>
  );
}
