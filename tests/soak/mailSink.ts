import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST } from '../../dev/addresses';

export interface ReceivedMail {
  messageId: string;
  from: string;
  to: string;
  text: string;
}

/** An outage, and two faults of the operator's that a server reports as if the recipient were at fault. */
const REFUSALS = [
  { counter: 'outageReplies', responseCode: 421, reply: 'Service not available' },
  { counter: 'senderRefusals', responseCode: 550, reply: 'Sender verify failed' },
  {
    counter: 'senderRefusals',
    responseCode: 550,
    reply: '5.4.5 Daily user sending limit exceeded',
  },
] as const;

/** An SMTP server that keeps what it accepts. While `isDown` is set, it gives each refusal in turn. */
export async function startMailSink() {
  const status = { isDown: false };
  const faultCounts = { outageReplies: 0, senderRefusals: 0 };
  let refusalCount = 0;
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      if (!status.isDown) return callback();
      const { counter, responseCode, reply } =
        REFUSALS[refusalCount++ % REFUSALS.length] ?? REFUSALS[0];
      faultCounts[counter]++;
      callback(Object.assign(new Error(reply), { responseCode }));
    },
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ messageId = '', from, text = '' }) => {
        mails.push({ messageId, from: from?.text ?? '', to, text });
        callback();
      }, callback);
    },
  });
  server.on('error', (error: NodeJS.ErrnoException) => {
    // A killed worker resets its connections.
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') console.error(error);
  });

  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    status,
    faultCounts,
    mails,
    hasGivenEachRefusal: () => refusalCount >= REFUSALS.length,
    close: () => server.close(),
  };
}
