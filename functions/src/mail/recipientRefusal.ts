/** The mail server has refused the address permanently, so another attempt cannot succeed. */
export class RecipientRefusedError extends Error {
  constructor() {
    super('The SMTP server permanently refused the recipient');
  }
}

export interface SmtpError {
  command?: string;
  response?: string;
}

/** Unknown mailbox, unknown domain, bad syntax, moved, null MX and disabled (RFC 3463, RFC 7505). */
const ADDRESS_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
/** These name no cause, so the reply's text decides, as it does without a status. */
const UNDEFINED_STATUSES = ['5.0.0', '5.1.0', '5.5.0'];
const ADDRESS_TEXT = /user|mailbox|recipient|address/i;
/** Some servers give the status of a bad recipient to a bad sender. */
const SENDER_TEXT = /sender/i;
const OPERATOR_TEXT = /relay|auth|limit|quota|full|many|policy|block|spam|denied|\bip\b/i;

/**
 * Servers also answer RCPT TO with a 5xx for the operator's faults, such as an unverified sender or
 * a daily limit. Only a reply that blames the address counts; any other is retried.
 */
export function isRecipientRefused({ command, response = '' }: SmtpError): boolean {
  const reply = /^(?:501|55[01346])[ -](5\.\d+\.\d+)?(.*)/s.exec(response);
  if (command !== 'RCPT TO' || !reply) return false;
  const [, status, text = ''] = reply;
  const textWithoutAddresses = text.replace(/\S*@\S*/g, '');
  if (SENDER_TEXT.test(textWithoutAddresses)) return false;
  if (status && !UNDEFINED_STATUSES.includes(status)) return ADDRESS_STATUSES.includes(status);

  return ADDRESS_TEXT.test(textWithoutAddresses) && !OPERATOR_TEXT.test(textWithoutAddresses);
}
