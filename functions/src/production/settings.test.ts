import { expect, it, vi } from 'vitest';

import { readSecret, readSettings, readSmtpSettings } from './settings';
import { SAMPLE_MAIL, startSmtpServer } from '../../../tests/support/smtpServer';
import { createSmtpMailer } from '../mail/smtpMailer';

const ENVIRONMENT = {
  SMTP_PASSWORD: 'password',
  APP_URL: 'https://sign.example.com/',
  FILES_URL: 'https://functions.example.com/files',
  SMTP_HOST: 'smtp.example.com',
  SMTP_USER: 'quillane',
  MAIL_FROM: 'no-reply@example.com',
};

it.each(Object.keys(ENVIRONMENT))('refuses to run without %s, and names it', (name) => {
  expect(() => readSmtpSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('refuses a short secret without printing it', () => {
  expect(() => readSecret({ FILE_URL_SECRET: 'hunter2' }, 'FILE_URL_SECRET')).toThrow(
    /^(?!.*hunter2).*FILE_URL_SECRET/,
  );
});

it('refuses an address without TLS', () => {
  expect(() => readSettings({ ...ENVIRONMENT, APP_URL: 'http://sign.example.com' })).toThrow(
    'APP_URL',
  );
});

it.each([
  ['no TLS', ['STARTTLS'], /STARTTLS/],
  ['an untrusted certificate', [], /certificate/],
])('sends no password and no mail to a server with %s', async (_, disabledCommands, cause) => {
  const onAuth = vi.fn((_auth, _session, callback) => callback(null, { user: 'quillane' }));
  const { host, port } = await startSmtpServer({
    disabledCommands,
    allowInsecureAuth: true,
    onAuth,
  });
  const settings = readSmtpSettings({ ...ENVIRONMENT, SMTP_HOST: host, SMTP_PORT: `${port}` });

  const delivery = createSmtpMailer(settings).send(SAMPLE_MAIL);

  await expect(delivery).rejects.toThrow(cause);
  expect(onAuth).not.toHaveBeenCalled();
});

it('drops the trailing slash of an address', () => {
  expect(readSettings(ENVIRONMENT).APP_URL).toBe('https://sign.example.com');
});
