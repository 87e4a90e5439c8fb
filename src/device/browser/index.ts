import i18next from 'i18next';

import { getDocumentLink } from '../../../core/links';
import type { Device } from '../device';
import { createFocusCapture } from './captureFocus';
import { DateTimeField } from './DateTimeField';
import { browserFileAccess } from './fileAccess';
import { browserKeyVault } from './keyVault';
import { browserPdfRenderer, downloadPdfjs } from './pdfRenderer';
import { browserScanTools } from './scanTools';
import { receiveSignInLinks } from './signInLinks';
import { pressControlOnSpace } from './spaceKey';
import { stackGroupProps } from './stackGroupProps';

export { authPersistence } from './authPersistence';

function guardUnload(): () => void {
  const requestConfirmation = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
}

export function createDevice(): Device {
  // Screen readers choose their voice by the page's language.
  i18next.on('languageChanged', (language) =>
    document.documentElement.setAttribute('lang', language),
  );
  receiveSignInLinks();
  window.addEventListener('keydown', pressControlOnSpace);
  // For a link to a document, pdf.js loads while the session is restored.
  if (location.href.startsWith(getDocumentLink(location.origin, ''))) void downloadPdfjs();
  // Otherwise it loads at the first tap, which is after the launch and before the first download ends.
  else window.addEventListener('click', () => void downloadPdfjs(), { once: true, capture: true });
  return {
    files: browserFileAccess,
    keyVault: browserKeyVault,
    pdfRenderer: browserPdfRenderer,
    scanTools: browserScanTools,
    stackGroupProps,
    DateTimeField,
    captureFocus: createFocusCapture(),
    guardUnload,
  };
}
