import { z } from 'zod';

import { SettingsError } from '../logging/logFailure';
import type { SmtpSettings } from '../mail/smtpMailer';

const hmacKeySchema = z.string().min(32);
const httpsUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ''));

const secretsSchema = z.object({
  FILE_URL_SECRET: hmacKeySchema,
  SIGN_IN_CODE_SECRET: hmacKeySchema,
  SMTP_PASSWORD: z.string().min(1),
  SEAL_PKCS12_BASE64: z.string().min(1),
  SEAL_PASSWORD: z.string().min(1),
});

const environmentSchema = secretsSchema.extend({
  APP_URL: httpsUrlSchema,
  FILES_URL: httpsUrlSchema,
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().positive().default(587),
  SMTP_CONNECTIONS: z.coerce.number().int().positive().default(1),
  SMTP_USER: z.string().min(1),
  MAIL_FROM: z.string().min(1),
});

export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Throws an error that names each missing or invalid setting, and never its value. */
export function readEnvironment(environment: Record<string, string | undefined>) {
  const parsed = environmentSchema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
  throw new SettingsError(`Missing or invalid server settings: ${problems.join('; ')}`);
}

export function getSmtpSettings(environment: z.output<typeof environmentSchema>): SmtpSettings {
  return {
    host: environment.SMTP_HOST,
    port: environment.SMTP_PORT,
    auth: { user: environment.SMTP_USER, pass: environment.SMTP_PASSWORD },
    requireTLS: true,
    maxConnections: environment.SMTP_CONNECTIONS,
    from: environment.MAIL_FROM,
  };
}
