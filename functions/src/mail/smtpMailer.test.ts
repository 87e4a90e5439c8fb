import { expect, test } from 'vitest';

import { createSmtpMailer, RecipientRefusedError } from './smtpMailer';
import { SAMPLE_MAIL, startSmtpServer } from '../../../tests/support/smtpServer';

/** Resolves to the error of a send to a server that answers each recipient with this reply. */
async function sendToRefusingServer(responseCode: number, reply: string): Promise<unknown> {
  const address = await startSmtpServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(reply), { responseCode })),
  });
  const mailer = createSmtpMailer({ ...address, requireTLS: false, from: 'app@example.com' });
  return mailer.send(SAMPLE_MAIL).catch((error: unknown) => error);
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
