import type { Page } from '@playwright/test';

import { getStackAddresses } from '../../../dev/stack/environment';

/** WebAuthn refuses an origin that is an IP address, so these tests open the app by name. */
export function toLocalhostUrl(url = getStackAddresses().appUrl): string {
  return Object.assign(new URL(url), { hostname: 'localhost' }).href;
}

/** Gives the page a built-in authenticator whose owner confirms each prompt. */
export async function addVirtualAuthenticator(page: Page, { hasPrf = true } = {}) {
  const client = await page.context().newCDPSession(page);
  await client.send('WebAuthn.enable');
  const { authenticatorId } = await client.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      ctap2Version: 'ctap2_1',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf,
    },
  });
  return {
    setUserVerified: (isUserVerified: boolean) =>
      client.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
    listCredentials: async () =>
      (await client.send('WebAuthn.getCredentials', { authenticatorId })).credentials,
  };
}
