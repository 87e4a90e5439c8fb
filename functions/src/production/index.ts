import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from '../createFunctions';
import { readRequestSource } from './readRequestSource';
import { getSmtpSettings, readEnvironment, SECRET_NAMES } from './settings';
import { createSmtpMailer } from '../mail/smtpMailer';
import type { ServerParts } from '../server/parts';
import { DATABASE_SETTINGS } from '../store/databaseSettings';

initializeApp();
getFirestore().settings(DATABASE_SETTINGS);
setGlobalOptions({ memory: '512MiB', secrets: SECRET_NAMES });

function createProductionParts(): ServerParts {
  const environment = readEnvironment(process.env);
  return {
    db: getFirestore(),
    auth: getAuth(),
    clock: Date,
    mailer: createSmtpMailer(getSmtpSettings(environment)),
    settings: {
      appUrl: environment.APP_URL,
      filesUrl: environment.FILES_URL,
      fileUrlSecret: environment.FILE_URL_SECRET,
      signInCodeSecret: environment.SIGN_IN_CODE_SECRET,
    },
    getRequestSource: ({ rawRequest }) => readRequestSource(rawRequest.headers),
    pdfProcessEntry: { modulePath: 'pdfProcess.js' },
    getSealCredentials: () => ({
      pkcs12: Buffer.from(environment.SEAL_PKCS12_BASE64, 'base64'),
      password: environment.SEAL_PASSWORD,
    }),
  };
}

let parts: ServerParts | undefined;
export const functions = createFunctions(() => (parts ??= createProductionParts()));
