import { findSignInToken } from '../../core/signIn';

interface MailText {
  text: string;
}

const LINK_PATTERN = /\S+\/sign-in\/link\S+/;

function readMatch({ text }: MailText, pattern: RegExp): string {
  const match = pattern.exec(text);
  if (!match) throw new Error(`The mail text does not match ${pattern}`);
  return match[0];
}

export function isSignInMail({ text }: MailText): boolean {
  return LINK_PATTERN.test(text);
}

export function readSignInCode(mail: MailText): string {
  return readMatch(mail, /^\d{6}$/m);
}

export function readSignInLink(mail: MailText): string {
  return readMatch(mail, LINK_PATTERN);
}

export function readSignInToken(mail: MailText): string {
  return String(findSignInToken(readSignInLink(mail)));
}

export function createWrongCode(mail: MailText): string {
  return readSignInCode(mail) === '000000' ? '000001' : '000000';
}
