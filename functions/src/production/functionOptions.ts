import type { SecretName } from './settings';
import type { DeployOptions } from '../server/deployment';

/** An instance has one vCPU, and serves 80 requests at a time. */
export const DEFAULT_OPTIONS: DeployOptions = { memory: '512MiB', cpu: 1, maxInstances: 1 };

/**
 * What each function gets beyond the defaults. All instances together must fit the project's CPU
 * quota, and those with SMTP_PASSWORD the mail provider's connection limit (docs/deploy.md).
 */
export const FUNCTION_OPTIONS = {
  requestCode: { secrets: ['SIGN_IN_CODE_SECRET', 'SMTP_PASSWORD'] },
  verifyCode: { secrets: ['SIGN_IN_CODE_SECRET'] },
  getUploadUrl: { secrets: ['FILE_URL_SECRET'] },
  getFileUrl: { secrets: ['FILE_URL_SECRET'] },
  api: { secrets: ['FILE_URL_SECRET', 'SIGN_IN_CODE_SECRET'], maxInstances: 2 },
  files: {
    secrets: ['FILE_URL_SECRET', 'SEAL_PKCS12_BASE64', 'SEAL_PASSWORD'],
    memory: '4GiB',
    concurrency: 4,
    maxInstances: 4,
  },
  dispatchOutbox: { secrets: ['SMTP_PASSWORD'] },
  runSchedule: { secrets: ['SMTP_PASSWORD'] },
} satisfies Record<string, DeployOptions & { secrets: SecretName[] }>;

/** Leaves a slot of each instance to other callers, and admits the parallel uploads of one stack. */
export const MAX_FILE_REQUESTS_PER_CALLER = FUNCTION_OPTIONS.files.concurrency - 1;
