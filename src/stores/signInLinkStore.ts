import { create } from 'zustand';

import { emailSchema } from '../../core/schemas/fields';
import { findSignInEmail, findSignInToken } from '../../core/signIn';

export interface SignInLink {
  email: string;
  linkToken: string;
}

/** The mailed link that was opened. As a route's parameter, its token would stand in a browser's address. */
export const useSignInLinkStore = create<{ link: SignInLink | null }>(() => ({ link: null }));

/** A malformed `url` clears the stored link. */
export function storeSignInLink(url: string): void {
  const email = emailSchema.safeParse(findSignInEmail(url)).data;
  const linkToken = findSignInToken(url);
  useSignInLinkStore.setState({ link: email && linkToken ? { email, linkToken } : null });
}

export function clearSignInLink(): void {
  useSignInLinkStore.setState({ link: null });
}
