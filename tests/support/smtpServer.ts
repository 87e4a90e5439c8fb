import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { HOST } from '../../dev/addresses';

export const SAMPLE_MAIL = {
  to: 'reader@example.com',
  subject: 'Signed',
  text: 'Signed',
  html: 'Signed',
};

/** An SMTP server on a free port, for the duration of the current test. */
export async function startSmtpServer(options: SMTPServerOptions) {
  const server = new SMTPServer({ disableReverseLookup: true, ...options });
  // A client that rejects the certificate drops the connection, which the server emits as an error.
  server.on('error', () => undefined);
  const listener = server.listen(0, HOST);
  onTestFinished(() => server.close());
  await once(listener, 'listening');
  return { host: HOST, port: (listener.address() as AddressInfo).port };
}
