import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import type { PushGateway } from '../../../core/pushGateway';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The same on each attempt, so that a mailbox can drop a copy that was sent again after a crash. */
  messageId?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

interface Clock {
  now(): number;
}

interface ServerSettings {
  /** The browser app's origin, for links in mail. */
  appUrl: string;
  /** The public URL of the `files` function. */
  filesUrl: string;
  /** HMAC key of file URLs. */
  fileUrlSecret: string;
  /** HMAC key of stored sign-in codes. */
  signInCodeSecret: string;
}

/** The operator's certificate and private key, which seal signed copies. */
export interface SealCredentials {
  pkcs12: Uint8Array;
  password: string;
}

/** How Node starts `pdf/pdfProcess.ts`, which the bundle holds as `pdfProcess.js`. */
export interface PdfProcessEntry {
  /** Absolute, or relative to the working directory, which is the deployed package. */
  modulePath: string;
  execArgv?: string[];
}

/** The CPU time that the PDF tasks of one source may use. */
export interface PdfBudget {
  sourceId: string;
  /** Refuses the request if none is left. */
  requireCpuTime(): Promise<void>;
  chargeCpuTime(cpuMs: number): Promise<void>;
}

interface OutboxBatch {
  key: string;
  /** How long its messages are held if the batch is never finished. */
  holdMs: number;
}

/** Everything that an entry point hands to the server. */
export interface ServerParts {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  pushGateway?: Pick<PushGateway, 'send'>;
  settings: ServerSettings;
  pdfProcessEntry: PdfProcessEntry;
  getSealCredentials(): SealCredentials;
  /** The network that a request came from, by which strangers are rate-limited. */
  getRequestSource(request: Pick<CallableRequest<unknown>, 'rawRequest' | 'data'>): string;
  /** How many requests of one source or account an instance of `files` serves at a time. */
  maxFileRequestsPerCaller: number;
  /** Set for a file request, not by the entry point: the budget of its source. */
  pdfBudget?: PdfBudget;
  /** Set during bulk work, not by the entry point: the outbox holds messages until that batch ends. */
  outboxBatch?: OutboxBatch;
}
