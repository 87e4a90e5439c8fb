import { z } from 'zod';

import { SettingsError } from '../logging/logFailure';
import type { SmtpSettings } from '../mail/smtpMailer';

type Environment = Record<string, string | undefined>;

const hmacKeySchema = z.string().min(32);
const httpsUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ''));

const SECRET_SCHEMAS = {
  FILE_URL_SECRET: hmacKeySchema,
  SIGN_IN_CODE_SECRET: hmacKeySchema,
  SMTP_PASSWORD: z.string().min(1),
  SEAL_PKCS12_BASE64: z.string().min(1),
  SEAL_PASSWORD: z.string().min(1),
};
export type SecretName = keyof typeof SECRET_SCHEMAS;

const settingsSchema = z.object({
  APP_URL: httpsUrlSchema,
  FILES_URL: httpsUrlSchema,
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().positive().default(587),
  SMTP_CONNECTIONS: z.coerce.number().int().positive().default(1),
  SMTP_USER: z.string().min(1),
  MAIL_FROM: z.string().min(1),
});

/** Throws an error that names each missing or invalid setting, and never its value. */
export function readSettings(environment: Environment) {
  const parsed = settingsSchema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
  throw new SettingsError(`Missing or invalid server settings: ${problems.join('; ')}`);
}

/** A function has only the secrets that `functionOptions.ts` gives it, so read each one at its use. */
export function readSecret(environment: Environment, name: SecretName): string {
  const parsed = SECRET_SCHEMAS[name].safeParse(environment[name]);
  if (parsed.success) return parsed.data;
  throw new SettingsError(
    `Missing or invalid secret: ${name} (${parsed.error.issues[0]?.message})`,
  );
}

export function readSmtpSettings(environment: Environment): SmtpSettings {
  const settings = readSettings(environment);
  return {
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    auth: { user: settings.SMTP_USER, pass: readSecret(environment, 'SMTP_PASSWORD') },
    requireTLS: true,
    maxConnections: settings.SMTP_CONNECTIONS,
    from: settings.MAIL_FROM,
  };
}
