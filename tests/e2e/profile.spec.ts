import type { UserClient } from '../../dev/client/UserClient';
import { createUser } from '../support/team';
import { saveProfile } from './support/accounts';
import { expect, test } from './support/fixtures';

const BANK = { bankName: 'Northern Bank', accountNumber: '4'.repeat(20), bankCode: '044525225' };
const COMPANY = { legalName: 'Harbourline', taxId: '7707083893', address: '1 Quay Street' };
/** Both of the ways in which the Firestore SDK can send a write. */
const WRITE_REQUEST_PATTERN = /documents:commit|Firestore\/Write/;

function getRecord({ server, userId }: UserClient, section?: string) {
  return server.db.doc(section ? `users/${userId}/private/${section}` : `users/${userId}`);
}

async function readRecord(user: UserClient, section?: string) {
  return (await getRecord(user, section).get()).data();
}

async function saveFromAnotherDevice(user: UserClient, section: string, fields: object) {
  await getRecord(user, section).set({ ...fields, userId: user.userId, updatedAt: Date.now() });
}

test('an open Profile shows and keeps the details that another device saves', async ({
  openApp,
}) => {
  const user = await createUser('Dana Ek');
  const page = await openApp({ user, path: '/profile' });
  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 (0)20 7946 0958');

  await saveFromAnotherDevice(user, 'bank', BANK);
  await saveFromAnotherDevice(user, 'company', COMPANY);
  await expect(page.getByRole('textbox', { name: 'Legal name' })).toHaveValue('Harbourline');
  await saveProfile(page, {});

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await readRecord(user)).toMatchObject({ phone: '+442079460958' });
  expect(await readRecord(user, 'bank')).toMatchObject(BANK);
  expect(await readRecord(user, 'company')).toMatchObject(COMPANY);
});

test('Save writes only the edited field of a section', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  await saveFromAnotherDevice(user, 'company', COMPANY);
  const page = await openApp({ user, path: '/profile' });
  const request = page.waitForRequest(WRITE_REQUEST_PATTERN);

  await saveProfile(page, { 'Registered address': '2 Quay Street\nBristol' });

  expect((await request).postData()).not.toMatch(/legalName|fullName/);
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await readRecord(user, 'company')).toMatchObject({
    ...COMPANY,
    address: '2 Quay Street\nBristol',
  });
});

test('a save that met a dropped network is not stored after Discard', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const page = await openApp({ user });
  const profileLink = page.getByRole('button', { name: /^Profile/ });
  await profileLink.click();
  await page.route(WRITE_REQUEST_PATTERN, (route) => route.abort());
  await saveProfile(page, { Position: 'Discarded' });
  await expect(page.getByRole('alert')).toContainText('Connection needed');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  // A queued write would be sent before this later one.
  await page.unroute(WRITE_REQUEST_PATTERN);
  await profileLink.click();
  await saveProfile(page, { Phone: '55501' });

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await readRecord(user)).toMatchObject({ position: null, phone: '55501' });
});
