import { getRecipientLink } from '../../core/links';
import { createSignedDocument } from '../support/exports';
import { createGuest } from '../support/guests';
import { listMail } from '../support/mailbox';
import { readPdf } from '../support/readPdf';
import { createSequentialStep } from '../support/routes';
import { readSignInCode } from '../support/signInMail';
import { createEmail, createTeam, createUser, type Team } from '../support/team';
import { sendCode, typeIntoFocusedField } from './support/accounts';
import {
  chooseMenuAction,
  expectStatus,
  getButton,
  getStatusSummary,
  getStepCard,
  sendRoute,
} from './support/documents';
import { saveExport } from './support/exports';
import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import { addVirtualAuthenticator, toLocalhostUrl } from './support/passkeys';
import { getSignatureCard, openSignSheet } from './support/signing';

/** Invites `email` as a guest, and sends a contract that waits for their signature. */
async function sendToAddress(team: Team, email: string) {
  const { owner, workspaceId, server } = team;
  await owner.inviteGuest(workspaceId, email);
  const { docs } = await server.db.collection('memberships').where('email', '==', email).get();
  const guest = { userId: docs[0].get('userId') };
  const documentId = await team.sendDocument([createSequentialStep(['signer', guest])]);
  return { documentId, guest, link: getRecipientLink('', documentId, { workspaceId, email }) };
}

async function waitForMailedLink(email: string, subjectStart: string): Promise<string> {
  const findMail = async () =>
    (await listMail(email)).find(({ subject }) => subject.startsWith(subjectStart));
  await expect.poll(findMail).toBeDefined();
  return toLocalhostUrl(/http\S+/.exec((await findMail()).text)[0]);
}

test('a new guest signs in five taps from the mail, and a second mail leads to the copy', async ({
  openApp,
}) => {
  const email = createEmail();
  await sendToAddress(await createTeam(), email);
  // The first tap is on the mail's link.
  let tapCount = 1;
  const page = await openApp({
    path: await waitForMailedLink(email, 'Signature needed'),
    async preparePage(newPage) {
      await addVirtualAuthenticator(newPage);
      await newPage.exposeFunction('countTap', () => tapCount++);
      await newPage.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
    },
  });

  await typeIntoFocusedField(page, 'Six-digit code', readSignInCode(await sendCode(page, email)));
  await typeIntoFocusedField(page, 'Full name', 'Greta Guest');
  await getButton(page, 'Save and continue').click();
  const signSheet = await openSignSheet(page);
  await getButton(signSheet, 'Sign document').click();
  await expectStatus(page, 'Signed');
  expect(tapCount).toBe(5);

  await page.goto('about:blank');
  await page.goto(await waitForMailedLink(email, 'Your signed copy'));
  const { bytes } = await saveExport(getButton(page, 'Signed copy'));
  expect((await readPdf(bytes)).text).toContain('Greta Guest');
});

test('an admin adds a guest by typing an address in the picker', async ({ openApp }) => {
  const { owner: user, workspaceId, createDraft } = await createTeam();
  const email = createEmail();
  const page = await openApp({
    user,
    workspaceId,
    path: `/documents/${await createDraft()}/route`,
  });

  await getButton(page, 'Add signer').click();
  await page.getByLabel('Search by name or e-mail').fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Add as a guest').click();
  await expect(getStepCard(page, 1)).toContainText(`${email} (guest)`);
  await sendRoute(page);

  await expect(getStatusSummary(page)).toContainText(`With ${email} (guest)`);
});

test('the picker tells a member which admins can add a guest', async ({ openApp }) => {
  const {
    members: [user],
    workspaceId,
    createDraft,
  } = await createTeam(['Dana Ek']);
  const path = `/documents/${await createDraft({ initiator: user })}/route`;
  const page = await openApp({ user, workspaceId, path });

  await getButton(page, 'Add signer').click();
  await page.getByLabel('Search by name or e-mail').fill(createEmail());

  await expect(page.getByRole('dialog')).toContainText('ask an admin: Olivia Owner');
  await expect(getButton(page, 'Add as a guest')).toBeHidden();
});

test('a guest has one list, no internal tab, and can verify', async ({ openApp }) => {
  const team = await createTeam();
  const guest = await createGuest(team);
  await createSignedDocument(team, [team.owner, guest]);
  const page = await openApp({ user: guest, workspaceId: team.workspaceId });
  await expect(page.getByRole('tab')).toHaveText([/Inbox/, /Account/]);

  await getDocumentCard(page, 'Supply contract').click();
  await expect(page.getByRole('tab')).toHaveText(['Document', 'Route']);
  await chooseMenuAction(page, 'Verify');

  await expect(page.getByRole('heading', { name: 'All signatures are valid' })).toBeVisible();
  await expect(getSignatureCard(page, 'Greta Guest')).toContainText('Greta Guest (guest)');
});

test('the link takes a guest from their own workspace to the document', async ({ openApp }) => {
  const { owner: user, workspaceId } = await createTeam();
  const { link } = await sendToAddress(await createTeam(), user.profile.email);
  const page = await openApp({ user, workspaceId });
  await expect(page.getByRole('tab', { name: 'Folders' })).toBeVisible();

  await page.goto(link);

  await expect(getStatusSummary(page)).toContainText('Your turn to sign');
});

test("a guest's link in another account offers to sign in with the right address", async ({
  openApp,
}) => {
  const email = createEmail();
  const { link } = await sendToAddress(await createTeam(), email);
  const page = await openApp({ user: await createUser('Dana Ek') });
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();

  await page.goto(link);
  await expect(page.getByText(`It was sent to ${email}`)).toBeVisible();
  await getButton(page, 'Sign out and use that address').click();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});

test('the link of a revoked invitation says that it no longer works', async ({ openApp }) => {
  const team = await createTeam();
  const user = await createUser('Greta Guest');
  const { link, guest } = await sendToAddress(team, user.profile.email);
  await team.owner.call('removeMember', { workspaceId: team.workspaceId, ...guest });
  const page = await openApp({ user });
  const workspacesHeading = page.getByRole('heading', { name: 'Workspaces' });
  await expect(workspacesHeading).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(workspacesHeading).toBeVisible();
});

test('removing a guest warns that they have not saved their copy', async ({ openApp }) => {
  const team = await createTeam();
  await createSignedDocument(team, [await createGuest(team)]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/members' });

  await page.getByRole('tab', { name: 'Guests 1' }).click();
  await page.getByRole('button', { name: 'Greta Guest' }).click();
  await getButton(page, 'Remove from workspace').click();

  await expect(page.getByRole('dialog')).toContainText('has not yet saved their signed copy');
});

test("the Confidential switch takes a document out of a colleague's open folder", async ({
  openApp,
}) => {
  const { owner, members, workspaceId, sendDocument } = await createTeam(['Dana Ek']);
  const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Staff' });
  const documentId = await sendDocument([createSequentialStep(['signer', owner])], { folderId });
  const folderPage = await openApp({ user: members[0], workspaceId, path: `/folders/${folderId}` });
  await expect(getDocumentCard(folderPage, 'Supply contract')).toBeVisible();
  const page = await openApp({ user: owner, workspaceId, path: `/documents/${documentId}` });

  await getButton(page, 'More actions').click();
  await page.getByRole('switch', { name: 'Confidential' }).click();

  await expect(folderPage.getByText('No documents here yet')).toBeVisible();
});
