import type { Transporter } from 'nodemailer';

import { SECOND_MS } from '../../../core/durations';
import type { Mailer } from '../server/parts';

export interface SmtpSettings {
  host: string;
  port: number;
  auth?: { user: string; pass: string };
  requireTLS: boolean;
  from: string;
}

const IMPLICIT_TLS_PORT = 465;
/** The library's defaults run to minutes, longer than a function may. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** The mail server has refused the address for good, so another attempt cannot succeed. */
export class RecipientRefusedError extends Error {
  constructor() {
    super('The SMTP server permanently refused the recipient');
  }
}

interface SmtpError extends Error {
  command?: string;
  response?: string;
}

/** A 5xx reply, but not status 5.7.x (RFC 3463), which reports a policy that the operator can fix. */
function isRecipientRefused({ command, response = '' }: SmtpError): boolean {
  return command === 'RCPT TO' && /^5\d\d(?![ -]5\.7\.)/.test(response);
}

export function createSmtpMailer({ from, ...connection }: SmtpSettings): Mailer {
  async function createTransporter(): Promise<Transporter> {
    // Loaded on first use, because most invocations send no mail.
    const { createTransport } = await import('nodemailer');
    return createTransport({
      ...connection,
      secure: connection.port === IMPLICIT_TLS_PORT,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  return {
    async send({ to, ...content }) {
      const transporter = await createTransporter();
      await transporter
        .sendMail({ ...content, from, to: { name: '', address: to } })
        .catch((error: SmtpError) => {
          throw isRecipientRefused(error) ? new RecipientRefusedError() : error;
        });
    },
  };
}
