import { getAuth } from 'firebase-admin/auth';

import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import type { ServerParts } from '../../functions/src/server/parts';
import { HOST } from '../addresses';
import { DEV_PDF_PROCESS } from './devPdfProcess';
import { getDevSealCredentials } from './devSeal';
import { getDevRequestSource } from './getDevRequestSource';
import { createLocalPushSender } from './localPushSender';
import { getAdminApp, getAdminDb } from '../stack/adminApp';
import { getStackAddresses } from '../stack/environment';

export function createDevParts(): ServerParts {
  const { ports, appUrl, functionsUrl } = getStackAddresses();
  return {
    db: getAdminDb(),
    auth: getAuth(getAdminApp()),
    clock: Date,
    mailer: createSmtpMailer({
      host: HOST,
      port: ports.smtp,
      requireTLS: false,
      maxConnections: 3,
      from: 'Quillane <no-reply@quillane.test>',
    }),
    pushGateway: createLocalPushSender(getAdminDb()),
    settings: {
      appUrl,
      filesUrl: `${functionsUrl}/files`,
      fileUrlSecret: 'development-file-url-secret',
      signInCodeSecret: 'development-sign-in-code-secret',
    },
    getRequestSource: getDevRequestSource,
    // The emulator starts a process for each concurrent request, so there are no slots to share.
    maxFileRequestsPerCaller: Infinity,
    pdfProcessEntry: DEV_PDF_PROCESS,
    getSealCredentials: getDevSealCredentials,
  };
}
