import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../../core/durations';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { reauthenticateByCode } from './support/accounts';
import { expect, type OpenOptions, test } from './support/fixtures';
import {
  getSignatureCard,
  installSigningKey,
  openSignSheet,
  signOpenDocument,
  submitSignSheet,
} from './support/signing';

/** Sends a document to Ada alone, and opens it as her. */
async function openAsSigner(
  openApp: (options: OpenOptions) => Promise<Page>,
  options: OpenOptions = {},
) {
  const team = await createTeam(['Ada Byron']);
  const [signer] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
  const path = `/documents/${documentId}`;
  const page = await openApp({ user: signer, workspaceId: team.workspaceId, path, ...options });
  return { team, signer, documentId, path, page };
}

test('Retry after a lost reply resends one small request and stores one signature', async ({
  openApp,
}) => {
  const { team, documentId, page } = await openAsSigner(openApp);
  const exchanges: { body: string; status: number }[] = [];
  await page.route('**/act', async (route) => {
    const response = await route.fetch();
    exchanges.push({ body: route.request().postData(), status: response.status() });
    await (exchanges.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  const sheet = await openSignSheet(page);
  await submitSignSheet(page);
  await sheet.getByRole('button', { name: 'Retry' }).dblclick();
  await expect(sheet).toBeHidden();

  const expectedExchange = { body: exchanges[0].body, status: 200 };
  expect(exchanges).toEqual([expectedExchange, expectedExchange]);
  expect(expectedExchange.body.length).toBeLessThan(2048);
  expect(await team.listRecords('signatures', documentId)).toHaveLength(1);
});

test('a signature from Vladivostok, on a clock an hour fast, is valid in Lisbon with its zone', async ({
  openApp,
}) => {
  const { team, documentId, path, page } = await openAsSigner(openApp, {
    timezoneId: 'Asia/Vladivostok',
    preparePage: ({ clock }) => clock.setSystemTime(Date.now() + HOUR_MS),
  });
  await signOpenDocument(page);
  const [{ signedAt }] = await team.listRecords('signatures', documentId);
  expect(Math.abs(Date.now() - signedAt)).toBeLessThan(MINUTE_MS);

  const { owner: user, workspaceId } = team;
  const readerPage = await openApp({ user, workspaceId, path: `${path}/verify` });
  const lisbonTime = new Date(signedAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Lisbon',
    timeStyle: 'short',
  });
  await expect(getSignatureCard(readerPage, 'Ada Byron')).toContainText(
    new RegExp(`Valid.*${lisbonTime} GMT\\+[01]`),
  );
});

test('a forgotten passphrase leads, after an e-mail code, to a key that replaces the old one', async ({
  openApp,
}) => {
  const { signer, page } = await openAsSigner(openApp);
  await installSigningKey(page, signer);
  // A test login is always recent, so the server's refusal of an old session is simulated.
  const error = { status: 'FAILED_PRECONDITION', details: { code: 'recent_sign_in_required' } };
  await page.route('**/registerKey', (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });

  const sheet = await openSignSheet(page);
  await submitSignSheet(page, 'a wrong guess');
  await expect(sheet.getByText('That passphrase is not right.')).toBeVisible();
  await sheet.getByRole('button', { name: 'Forgot your passphrase?' }).click();
  await submitSignSheet(page, 'another passphrase');
  await reauthenticateByCode(page, signer.profile.email);
  await expect(sheet).toBeHidden();

  await page.goto('/devices');
  await expect(page.getByRole('group', { name: 'Chrome' })).toContainText(/Active.*This device/);
  await expect(page.getByRole('group', { name: 'Office computer' })).toContainText('Revoked');
});

test('after its key is revoked under My devices, a device signs with a new one', async ({
  openApp,
}) => {
  const { team, signer, documentId, path, page } = await openAsSigner(openApp, {
    path: '/devices',
  });
  await installSigningKey(page, signer);
  await page.getByRole('button', { name: 'Revoke the key of Office computer' }).click();
  await page.getByRole('button', { name: 'Revoke key' }).click();
  await expect(page.getByText('Key revoked')).toBeVisible();

  await page.goto(path);
  const sheet = await openSignSheet(page);
  await expect(sheet.getByText('This device’s key was revoked')).toBeVisible();
  await submitSignSheet(page);
  await expect(sheet).toBeHidden();
  expect((await team.readState(documentId)).status).toBe('signed');
});
