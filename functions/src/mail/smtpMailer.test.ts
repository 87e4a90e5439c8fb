import { text } from 'node:stream/consumers';

import type { SMTPServerOptions } from 'smtp-server';
import { expect, test } from 'vitest';

import { RecipientRefusedError } from './recipientRefusal';
import { createSmtpMailer } from './smtpMailer';
import { SAMPLE_MAIL, startSmtpServer } from '../../../tests/support/smtpServer';

async function connectMailer(options: SMTPServerOptions) {
  const address = await startSmtpServer({ disabledCommands: ['AUTH', 'STARTTLS'], ...options });
  return createSmtpMailer({
    ...address,
    requireTLS: false,
    maxConnections: 1,
    from: 'app@example.com',
  });
}

/** Resolves to the error of a send to a server that answers each recipient with this reply. */
async function sendToRefusingServer(responseCode: number, reply: string): Promise<unknown> {
  const mailer = await connectMailer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(reply), { responseCode })),
  });
  return mailer.send(SAMPLE_MAIL).catch((error: unknown) => error);
}

async function sendInParallel(mailCount: number) {
  const received: { connectionId: string; source: string }[] = [];
  const mailer = await connectMailer({
    async onData(stream, { id }, callback) {
      received.push({ connectionId: id, source: await text(stream) });
      callback();
    },
  });
  await Promise.all(Array.from({ length: mailCount }, () => mailer.send(SAMPLE_MAIL)));
  return received;
}

test.each([
  [550, '5.1.1 No such user'],
  [550, '5.1.1 <sender@example.com>: Recipient address rejected'],
  [556, '5.1.10 Recipient address has null MX'],
  [550, 'Requested action not taken: mailbox unavailable'],
  [550, '<relay@example.com> User unknown'],
])('the reply %i %s is a permanent refusal', async (responseCode, reply) => {
  expect(await sendToRefusingServer(responseCode, reply)).toBeInstanceOf(RecipientRefusedError);
});

test.each([
  [451, '4.3.0 Try again later'],
  [550, '5.7.1 Relaying denied'],
  [550, 'relay not permitted'],
  [550, 'Sender verify failed'],
  [550, '5.1.0 <app@example.com>: Sender address rejected: User unknown'],
  [550, '5.1.1 <app@example.com>: Sender address rejected: User unknown'],
  [550, '5.4.5 Daily user sending limit exceeded'],
  [530, 'Authentication required'],
  [552, '5.2.2 Mailbox full'],
])('the reply %i %s is left to be retried', async (responseCode, reply) => {
  expect(await sendToRefusingServer(responseCode, reply)).toMatchObject({ responseCode });
});

test('parallel mails share one connection', async () => {
  const received = await sendInParallel(8);

  expect(received.map(({ connectionId }) => connectionId)).toEqual(
    Array(8).fill(received[0].connectionId),
  );
});

test('a mail is marked as automatic', async () => {
  const [{ source }] = await sendInParallel(1);

  expect(source).toMatch(/^Auto-Submitted: auto-generated\r$/m);
});
