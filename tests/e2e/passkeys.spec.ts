import type { Page } from '@playwright/test';

import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { expect, type OpenOptions, test } from './support/fixtures';
import { addVirtualAuthenticator, toLocalhostUrl } from './support/passkeys';
import {
  getSignSheet,
  installSigningKey,
  openSignSheet,
  signOpenDocument,
  submitSignSheet,
} from './support/signing';

/** Opens a document that waits for its owner's signature, in a browser with an authenticator. */
async function openWithAuthenticator(
  openApp: (options: OpenOptions) => Promise<Page>,
  options?: { hasPrf: boolean },
) {
  const team = await createTeam();
  const { owner: user, workspaceId } = team;
  const sendDocument = () => team.sendDocument([createSequentialStep(['signer', user])]);
  const documentId = await sendDocument();
  const path = `/documents/${documentId}`;
  const page = await openApp({ user, workspaceId, path, baseURL: toLocalhostUrl() });
  const authenticator = await addVirtualAuthenticator(page, options);
  return { team, documentId, page, authenticator, sendDocument };
}

async function confirmWithoutTyping(page: Page): Promise<void> {
  await (await openSignSheet(page)).getByRole('button', { name: 'Sign document' }).click();
}

test('a first signature takes two taps and no passphrase, under the consent notice', async ({
  openApp,
}) => {
  const { team, documentId, page } = await openWithAuthenticator(openApp);

  const sheet = await openSignSheet(page);
  await expect(sheet.getByText('you agree to sign electronically')).toBeInViewport();
  await sheet.getByRole('button', { name: 'Sign document' }).click();

  await expect(sheet).toBeHidden();
  expect((await team.readState(documentId)).status).toBe('signed');
});

test.describe('a key under a passkey', () => {
  /** Creates the key with a first signature, and loads a second document. */
  async function openSecondDocument(openApp: (options: OpenOptions) => Promise<Page>) {
    const context = await openWithAuthenticator(openApp);
    await confirmWithoutTyping(context.page);
    await expect(getSignSheet(context.page)).toBeHidden();
    const secondDocumentId = await context.sendDocument();
    await context.page.goto(`/documents/${secondDocumentId}`);
    return { ...context, secondDocumentId };
  }

  test('is unlocked for the next signature', async ({ openApp }) => {
    const { team, documentId, secondDocumentId, page } = await openSecondDocument(openApp);

    await confirmWithoutTyping(page);

    await expect(getSignSheet(page)).toBeHidden();
    const [{ publicKey }] = await team.listRecords('signatures', documentId);
    expect(await team.listRecords('signatures', secondDocumentId)).toMatchObject([{ publicKey }]);
  });

  test('stays locked when the device does not verify its owner', async ({ openApp }) => {
    const { team, secondDocumentId, page, authenticator } = await openSecondDocument(openApp);
    await authenticator.setUserVerified(false);

    await confirmWithoutTyping(page);

    await expect(page.getByRole('alert')).toContainText('could not confirm that it is you');
    expect(await team.listRecords('signatures', secondDocumentId)).toEqual([]);
  });
});

test('Retry after a failed key registration creates no second passkey', async ({ openApp }) => {
  const { page, authenticator } = await openWithAuthenticator(openApp);
  await page.route('**/registerKey', (route) => route.abort(), { times: 1 });

  await confirmWithoutTyping(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getSignSheet(page)).toBeHidden();
  expect(await authenticator.listCredentials()).toHaveLength(1);
});

test('an authenticator without a PRF leads to a passphrase', async ({ openApp }) => {
  const { team, documentId, page } = await openWithAuthenticator(openApp, { hasPrf: false });

  await confirmWithoutTyping(page);
  await expect(page.getByText('Choose a passphrase instead')).toBeVisible();
  await submitSignSheet(page);

  await expect(getSignSheet(page)).toBeHidden();
  expect((await team.readState(documentId)).status).toBe('signed');
});

test('a key under a passphrase keeps it in a browser that has passkeys', async ({ openApp }) => {
  const { team, page, authenticator } = await openWithAuthenticator(openApp);
  await installSigningKey(page, team.owner);

  await signOpenDocument(page);

  expect(await authenticator.listCredentials()).toEqual([]);
});
