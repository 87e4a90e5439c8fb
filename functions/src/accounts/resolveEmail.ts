import { domainToASCII, domainToUnicode } from 'node:url';

import { getAccountId } from './accounts';
import { emailSchema } from '../../../core/schemas/fields';
import type { StoreContext } from '../server/context';

/** A phone's keyboard replaces the plain apostrophe with a typographic one. */
const APOSTROPHES = /['‘’ʼ]/g;

/** The spellings of one mailbox. The first is canonical: a plain apostrophe, and the domain in Unicode. */
function listSpellings(email: string): string[] {
  const [localPart = '', domain = ''] = email.split('@');
  const spellings = ["'", '’'].flatMap((apostrophe) =>
    [domainToUnicode(domain), domainToASCII(domain)].map(
      (domainForm) => `${localPart.replace(APOSTROPHES, apostrophe)}@${domainForm}`,
    ),
  );
  return spellings.filter((spelling) => emailSchema.safeParse(spelling).data === spelling);
}

/**
 * The spelling under which a mailbox is stored, and to which its mail goes. A new one is stored in
 * its canonical spelling. Format 1 stored each spelling as typed, so a mailbox can have two
 * accounts; the typed spelling is tried first, which keeps both reachable.
 */
export async function resolveEmail({ store }: StoreContext, typedEmail: string): Promise<string> {
  const [canonical = typedEmail, ...variants] = listSpellings(typedEmail);
  const spellings = [...new Set([typedEmail, canonical, ...variants])];
  if (spellings.length === 1) return typedEmail;

  const accounts = await store.getMany('accounts', spellings.map(getAccountId));
  const [user] = await store.getMany(
    'users',
    accounts.map(({ userId }) => userId),
  );
  const invitedSpelling = spellings.find((spelling) => getAccountId(spelling) === accounts[0]?.id);
  return user?.email ?? invitedSpelling ?? canonical;
}
