import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST } from '../../dev/addresses';

export interface ReceivedMail {
  messageId: string;
  to: string;
  text: string;
}

/** An SMTP server that keeps what it accepts, and refuses connections while `isDown` is set. */
export async function startMailSink() {
  const status = { isDown: false, refusalCount: 0 };
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (!status.isDown) return callback();
      status.refusalCount++;
      callback(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then(({ messageId = '', text = '' }) => {
        mails.push({ messageId, to, text });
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
    mails,
    close: () => server.close(),
  };
}
