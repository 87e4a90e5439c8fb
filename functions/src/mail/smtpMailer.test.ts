import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer, RecipientRefusedError } from './smtpMailer';

const HOST = '127.0.0.1';

/** Resolves to the error of a send to a server that answers each recipient with this reply. */
async function sendToRefusingServer(responseCode: number, reply: string): Promise<unknown> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(reply), { responseCode })),
  });
  const listener = server.listen(0, HOST);
  onTestFinished(() => server.close());
  await once(listener, 'listening');

  const { port } = listener.address() as AddressInfo;
  const mailer = createSmtpMailer({ host: HOST, port, requireTLS: false, from: 'app@example.com' });
  return mailer
    .send({ to: 'reader@example.com', subject: 'Signed', text: 'Signed', html: 'Signed' })
    .catch((error: unknown) => error);
}

test('an unknown mailbox is a permanent refusal', async () => {
  expect(await sendToRefusingServer(550, '5.1.1 No such user')).toBeInstanceOf(
    RecipientRefusedError,
  );
});

test.each([
  [451, '4.3.0 Try again later'],
  [550, '5.7.1 Relaying denied'],
])('the reply %i %s is left to be retried', async (responseCode, reply) => {
  expect(await sendToRefusingServer(responseCode, reply)).toMatchObject({ responseCode });
});
