import type { Page } from '@playwright/test';

import { readPdf } from '../support/readPdf';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import {
  chooseMenuAction,
  expectStatus,
  getButton,
  getStatusSummary,
  getStepCard,
  openTab,
  sendRoute,
} from './support/documents';
import { saveExport } from './support/exports';
import { expect, test } from './support/fixtures';
import { getDocumentCard, openInboxTab } from './support/inbox';
import { pickMember } from './support/members';
import { getNoticeCards, getNoticesTab } from './support/notices';
import { createPlannedDraft } from './support/routeEditor';
import { getSignatureCard, signOpenDocument } from './support/signing';

/** Starts and ends on the Document screen. */
async function expectValidSignature(
  page: Page,
  fullName: string,
  shownName = fullName,
): Promise<void> {
  await chooseMenuAction(page, 'Verify');
  const card = getSignatureCard(page, fullName);
  await expect(card.getByText('Valid', { exact: true })).toBeVisible();
  await expect(card.getByText(shownName, { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
}

async function readSignedCopy(page: Page): Promise<string> {
  const { bytes } = await saveExport(getButton(page, 'Signed copy'));
  return (await readPdf(bytes)).text;
}

test('a deputy signs for a director on holiday, and the certificate says so', async ({
  openApp,
}) => {
  const { owner, members, workspaceId, createDraft } = await createTeam([
    'Dora Director',
    'Dee Deputy',
  ]);
  const [director, deputy] = members;
  const documentId = await createDraft();
  const steps = [createSequentialStep(['signer', director])];
  await owner.call('saveRoutePlan', { documentId, steps });

  const directorPage = await openApp({ user: director, workspaceId, path: '/account' });
  await directorPage.getByRole('button', { name: 'Away until…' }).click();
  const sheet = directorPage.getByRole('dialog', { name: 'Away until…' });
  await sheet.getByLabel('Last day away').fill('2099-03-12');
  await pickMember(sheet, 'Deputy', 'Dee Deputy');
  await getButton(sheet, 'Save').click();
  await expect(directorPage.getByText('Dee Deputy acts for you')).toBeVisible();

  const ownerPage = await openApp({
    user: owner,
    workspaceId,
    path: `/documents/${documentId}/route`,
  });
  await expect(ownerPage.getByText('Dora Director is away until 12 Mar 2099')).toBeVisible();
  await expect(ownerPage.getByText('Dee Deputy will act for them.')).toBeVisible();
  await sendRoute(ownerPage);
  await expect(getStatusSummary(ownerPage)).toContainText('With Dee Deputy for Dora Director');

  const page = await openApp({ user: deputy, workspaceId });
  await getDocumentCard(page, 'Supply contract').click();
  await expect(getStatusSummary(page)).toContainText('You act for Dora Director');
  await signOpenDocument(page);
  await expectValidSignature(page, 'Dee Deputy', 'Dee Deputy for Dora Director');
  expect(await readSignedCopy(page)).toMatch(/Dee Deputy\s+for Dora Director/);
});

test("a successor takes over a leaver's contract, and the certificate keeps its sender", async ({
  openApp,
}) => {
  const { owner, members, workspaceId, sendDocument } = await createTeam([
    'Lea Leaver',
    'Sam Signer',
  ]);
  const [leaver, signer] = members;
  const documentId = await sendDocument([createSequentialStep(['signer', signer])], {
    initiator: leaver,
  });
  await leaver.call('leaveWorkspace', { workspaceId });
  await signer.act(documentId, 'sign');

  const page = await openApp({ user: owner, workspaceId });
  await getNoticesTab(page).click();
  await getNoticeCards(page, 'Choose who takes over').click();
  await page.getByRole('button', { name: 'Their documents have no owner' }).click();
  const sheet = page.getByRole('dialog', { name: 'Documents of Lea Leaver' });
  await expect(sheet).toContainText('Documents that they own1');
  await pickMember(sheet, 'Who takes over', 'Olivia Owner');
  await getButton(sheet, 'Transfer').click();
  await expect(sheet).toBeHidden();
  await expect(page.getByText('Former members')).toBeHidden();

  await getButton(page, 'Back').click();
  await openInboxTab(page, 'Sent by me');
  await getDocumentCard(page, 'Supply contract').click();
  await openTab(page, 'History');
  await expect(page.getByText('Olivia Owner made Olivia Owner the owner')).toBeVisible();
  await expect(page.getByText('Lea Leaver sent the document for review')).toBeVisible();
  await expectValidSignature(page, 'Sam Signer');
  const copyText = await readSignedCopy(page);
  expect(copyText).toContain('Lea Leaver');
  expect(copyText).not.toContain('Olivia Owner');
});

test('a turn is passed on, and taken back', async ({ openApp }) => {
  const { members, workspaceId, sendDocument } = await createTeam(['Sam Signer', 'Dee Deputy']);
  const [user] = members;
  const documentId = await sendDocument([createSequentialStep(['signer', user])]);
  const page = await openApp({ user, workspaceId, path: `/documents/${documentId}` });

  await chooseMenuAction(page, 'Pass my turn');
  await page.getByRole('button', { name: 'Dee Deputy' }).click();
  await expect(getStatusSummary(page)).toContainText('With Dee Deputy for Sam Signer');

  await getButton(page, 'Take my turn back').click();
  await expect(getStatusSummary(page)).toContainText('Your turn to sign');
});

test('an access request is answered with one tap, and the document then opens', async ({
  openApp,
}) => {
  const { owner, members, workspaceId, sendDocument } = await createTeam(['Rae Reader']);
  const documentId = await sendDocument([createSequentialStep(['signer', owner])]);
  const page = await openApp({ user: members[0], workspaceId, path: `/documents/${documentId}` });
  await expect(page.getByText('Olivia Owner owns “Supply contract”')).toBeVisible();
  await getButton(page, 'Request access').click();
  await expect(page.getByText(/^Access requested/).first()).toBeVisible();

  const ownerPage = await openApp({ user: owner, workspaceId });
  await getNoticesTab(ownerPage).click();
  await getButton(ownerPage, 'Share with Rae Reader').click();

  await expectStatus(page, 'Under review');
});

test('a colleague uses a team route, and cannot change it', async ({ openApp }) => {
  const { team, openOptions } = await createPlannedDraft();
  const ownerPage = await openApp(openOptions);
  await getButton(ownerPage, 'Save route').click();
  await ownerPage.getByRole('textbox', { name: 'Route name' }).fill('Standard');
  await ownerPage.getByRole('switch', { name: 'Team route' }).click();
  await getButton(ownerPage.getByRole('dialog'), 'Save').click();
  await getButton(ownerPage, 'Saved routes').click();
  await expect(getButton(ownerPage, 'Stop sharing “Standard”')).toBeVisible();

  const [user] = team.members;
  const path = `/documents/${await team.createDraft({ initiator: user })}/route`;
  const page = await openApp({ ...openOptions, user, path });
  await getButton(page, 'Saved routes').click();
  const routeButtons = page.getByRole('dialog').getByRole('button', { name: 'Standard' });
  await expect(routeButtons).toHaveText([/Team route · Olivia Owner/]);
  await routeButtons.click();

  await expect(getStepCard(page, 2)).toContainText(/Ben Okafor.*Cleo Marsh/);
});

test('the switcher counts the work and invitations of other workspaces', async ({ openApp }) => {
  const { owner: user, workspaceId } = await createTeam();
  const [working, inviting] = [await createTeam(), await createTeam()];
  await working.owner.addMember(working.workspaceId, user);
  const documentId = await working.sendDocument([createSequentialStep(['signer', user])]);
  const invitation = { workspaceId: inviting.workspaceId, email: user.profile.email };
  await inviting.owner.call('inviteMember', { ...invitation, role: 'member' });
  const page = await openApp({ user, workspaceId, path: '/account' });
  const switcher = page.getByRole('button', { name: 'Switch workspace' }).first();
  await expect(switcher).toHaveText(/2$/);

  await user.act(documentId, 'decline', 'Not agreed');

  await expect(switcher).toHaveText(/1$/);
});
