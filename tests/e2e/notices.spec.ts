import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { expect, test } from './support/fixtures';
import { getNoticeCards, getNoticesTab } from './support/notices';

const SIGNATURE_REQUEST = 'Olivia Owner asks you to sign';

async function createSigningTeam() {
  const team = await createTeam(['Sam Signer']);
  const [signer = team.owner] = team.members;
  const requestSignature = () => team.sendDocument([createSequentialStep(['signer', signer])]);
  return {
    team,
    signer,
    requestSignature,
    session: { user: signer, workspaceId: team.workspaceId },
  };
}

test('a notice arrives live, and a tap opens its document and marks it read', async ({
  openApp,
}) => {
  const { requestSignature, session } = await createSigningTeam();
  const page = await openApp({ ...session, path: '/notices' });
  await expect(page.getByText('No notifications yet')).toBeVisible();

  const documentId = await requestSignature();
  await expect(getNoticesTab(page)).toHaveAccessibleName('Notifications, unread: 1');
  await getNoticeCards(page, SIGNATURE_REQUEST).click();

  await expect(page).toHaveURL(new RegExp(`/documents/${documentId}`));
  await page.goBack();
  await expect(getNoticesTab(page)).toHaveAccessibleName('Notifications');
});

test('Mark all read also reaches notices that the list has not loaded', async ({ openApp }) => {
  const { team, requestSignature, session } = await createSigningTeam();
  const documentId = await requestSignature();
  const [notice] = await team.listRecords('notices', documentId);
  const batch = team.server.db.batch();
  for (let index = 0; index < 120; index++) {
    const id = `${documentId}_copy${index}`;
    batch.set(team.server.db.doc(`notices/${id}`), { ...notice, id });
  }
  await batch.commit();
  const page = await openApp({ ...session, path: '/notices' });
  await expect(getNoticesTab(page)).toHaveAccessibleName('Notifications, unread: 9+');

  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect
    .poll(
      async () =>
        (await team.listRecords('notices', documentId)).filter(({ readAt }) => !readAt).length,
    )
    .toBe(0);
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(page.getByText('You are up to date')).toBeVisible();
});

test('notices are readable after a cold start without the server', async ({ openApp }) => {
  const { requestSignature, session } = await createSigningTeam();
  await requestSignature();
  const page = await openApp({ ...session, path: '/notices' });
  await expect(getNoticeCards(page, SIGNATURE_REQUEST)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeEnabled();

  const appOrigin = new URL(page.url()).origin;
  await page.route(
    ({ origin }) => origin !== appOrigin,
    (route) => route.abort(),
  );
  await page.reload();

  await expect(getNoticeCards(page, SIGNATURE_REQUEST)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('the local push gateway raises a banner, which goes away by itself', async ({ openApp }) => {
  const { team, signer, requestSignature, session } = await createSigningTeam();
  const page = await openApp({
    ...session,
    // The dev app keeps the banner out of automated browsers.
    preparePage: (newPage) =>
      newPage.addInitScript(() => Object.defineProperty(navigator, 'webdriver', { value: false })),
  });
  const tokens = team.server.db.collection('pushTokens').where('userId', '==', signer.userId);
  await expect.poll(async () => (await tokens.get()).size).toBe(1);

  await requestSignature();

  await expect(page.getByTestId('push-banner')).toContainText('Signature needed');
  await expect(page.getByTestId('push-banner')).toBeHidden();
});
