import type { Transporter } from 'nodemailer';

import { isRecipientRefused, RecipientRefusedError, type SmtpError } from './recipientRefusal';
import { MINUTE_MS, SECOND_MS } from '../../../core/durations';
import type { Mailer } from '../server/parts';

export interface SmtpSettings {
  host: string;
  port: number;
  auth?: { user: string; pass: string };
  requireTLS: boolean;
  maxConnections: number;
  from: string;
}

const IMPLICIT_TLS_PORT = 465;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/**
 * Nearly all the time that a function has. A relay may have accepted a mail long before its final
 * reply, so a short timeout sends duplicates (RFC 5321, section 4.5.3.2.6).
 */
const SEND_TIMEOUT_MS = 4 * MINUTE_MS;
/** An instance gets no CPU between requests, so it cannot keep a connection alive. */
const IDLE_TIMEOUT_MS = 2 * SECOND_MS;

/** The mailer owns a connection pool, so a process needs only one. */
export function createSmtpMailer({ from, ...connection }: SmtpSettings): Mailer {
  let transporter: Promise<Transporter> | undefined;

  async function createTransporter(): Promise<Transporter> {
    // Loaded on first use, because most invocations send no mail.
    const { createTransport } = await import('nodemailer');
    return createTransport({
      ...connection,
      pool: true,
      secure: connection.port === IMPLICIT_TLS_PORT,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      greetingTimeout: CONNECT_TIMEOUT_MS,
      idleTimeout: IDLE_TIMEOUT_MS,
    });
  }

  return {
    async send({ to, ...content }) {
      transporter ??= createTransporter();
      const pool = await transporter;
      await pool
        .sendMail({
          ...content,
          from,
          to: { name: '', address: to },
          // Suppresses out-of-office replies (RFC 3834).
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        })
        .catch((error: SmtpError) => {
          throw isRecipientRefused(error) ? new RecipientRefusedError() : error;
        });
    },
  };
}
