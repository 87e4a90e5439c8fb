import { expect, it } from 'vitest';

import { readEnvironment } from './settings';

const ENVIRONMENT = {
  FILE_URL_SECRET: 'f'.repeat(32),
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  SMTP_PASSWORD: 'password',
  SEAL_PKCS12_BASE64: 'AAAA',
  SEAL_PASSWORD: 'password',
  APP_URL: 'https://sign.example.com/',
  FILES_URL: 'https://functions.example.com/files',
  SMTP_HOST: 'smtp.example.com',
  SMTP_USER: 'quillane',
  MAIL_FROM: 'no-reply@example.com',
};

it.each(Object.keys(ENVIRONMENT))('refuses to run without %s, and names it', (name) => {
  expect(() => readEnvironment({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('refuses a short secret without printing it', () => {
  expect(() => readEnvironment({ ...ENVIRONMENT, FILE_URL_SECRET: 'hunter2' })).toThrow(
    /^(?!.*hunter2).*FILE_URL_SECRET/,
  );
});

it('refuses an address without TLS', () => {
  expect(() => readEnvironment({ ...ENVIRONMENT, APP_URL: 'http://sign.example.com' })).toThrow(
    'APP_URL',
  );
});

it('drops the trailing slash of an address', () => {
  expect(readEnvironment(ENVIRONMENT).APP_URL).toBe('https://sign.example.com');
});
