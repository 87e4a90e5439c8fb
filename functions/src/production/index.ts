import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from '../createFunctions';
import { DEFAULT_OPTIONS, FUNCTION_OPTIONS, MAX_FILE_REQUESTS_PER_CALLER } from './functionOptions';
import { readRequestSource } from './readRequestSource';
import { readSecret, readSettings, readSmtpSettings } from './settings';
import firebaseConfig from '../../../firebase.json';
import { createSmtpMailer } from '../mail/smtpMailer';
import type { Mailer, ServerParts } from '../server/parts';
import { DATABASE_SETTINGS } from '../store/databaseSettings';

const { database } = firebaseConfig.firestore;

initializeApp();
getFirestore(database).settings(DATABASE_SETTINGS);
setGlobalOptions(DEFAULT_OPTIONS);

function createProductionParts(): ServerParts {
  const { APP_URL, FILES_URL } = readSettings(process.env);
  let mailer: Mailer | undefined;
  return {
    db: getFirestore(database),
    auth: getAuth(),
    clock: Date,
    mailer: {
      async send(mail) {
        mailer ??= createSmtpMailer(readSmtpSettings(process.env));
        await mailer.send(mail);
      },
    },
    settings: {
      appUrl: APP_URL,
      filesUrl: FILES_URL,
      get fileUrlSecret() {
        return readSecret(process.env, 'FILE_URL_SECRET');
      },
      get signInCodeSecret() {
        return readSecret(process.env, 'SIGN_IN_CODE_SECRET');
      },
    },
    getRequestSource: ({ rawRequest }) => readRequestSource(rawRequest.headers),
    maxFileRequestsPerCaller: MAX_FILE_REQUESTS_PER_CALLER,
    pdfProcessEntry: { modulePath: 'pdfProcess.js' },
    getSealCredentials: () => ({
      pkcs12: Buffer.from(readSecret(process.env, 'SEAL_PKCS12_BASE64'), 'base64'),
      password: readSecret(process.env, 'SEAL_PASSWORD'),
    }),
  };
}

let parts: ServerParts | undefined;
export const functions = createFunctions(() => (parts ??= createProductionParts()), {
  database,
  optionsByName: FUNCTION_OPTIONS,
});
