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
      await transporter.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
