import { getStackAddresses } from '../../dev/stack/environment';

export interface CaughtMail {
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  to: { address: string }[];
  attachments: unknown[];
}

/** The mail that the SMTP catcher holds for `address`, oldest first. Wait for it with `expect.poll`. */
export async function listMail(address: string): Promise<CaughtMail[]> {
  const filter = new URLSearchParams({ 'to.address': address });
  const response = await fetch(`${getStackAddresses().mailInboxUrl}/api/email?${filter}`);
  return response.json();
}
