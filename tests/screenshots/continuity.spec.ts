import { captureWithText } from './captureScreen';
import { DAY_MS } from '../../core/durations';
import { chooseMenuAction } from '../e2e/support/documents';
import { test } from '../e2e/support/fixtures';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

async function createPendingContract() {
  const team = await createTeam(['Irina Volkova', 'Omar Haddad', 'Maya Lindqvist']);
  const [signer, colleague, initiator] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const documentId = await team.sendDocument(steps, { initiator });
  return { ...team, signer, colleague, initiator, documentId, path: `/documents/${documentId}` };
}

test('an absence', async ({ openApp }) => {
  const { signer, colleague, workspaceId, path } = await createPendingContract();
  const until = Date.now() + 7 * DAY_MS;
  await signer.call('setAbsence', { workspaceId, deputyId: colleague.userId, until });
  const page = await openApp({ user: signer, workspaceId, path });
  await chooseMenuAction(page, 'Pass my turn');
  await captureWithText(page, 'document-pass-turn', 'They act with their own key');

  await page.goto('/account');
  await page.getByRole('button', { name: 'Away until' }).click();
  await captureWithText(page, 'account-absence', 'I am back');
});

test('an access request and a new deadline', async ({ openApp }) => {
  const { initiator, colleague, workspaceId, documentId, path } = await createPendingContract();
  await colleague.call('requestAccess', { documentId });
  const page = await openApp({ user: initiator, workspaceId, path });
  await captureWithText(page, 'document-access-request', 'Omar Haddad asks for access');

  await chooseMenuAction(page, 'Change the deadline');
  await page.getByRole('button', { name: 'Add a deadline' }).click();
  await captureWithText(page, 'document-deadline', 'Approvals and signatures stay');
});

test('a departure', async ({ openApp }) => {
  const { owner, initiator, workspaceId } = await createPendingContract();
  await initiator.call('leaveWorkspace', { workspaceId });
  const page = await openApp({ user: owner, workspaceId, path: '/members' });
  await captureWithText(page, 'members-former', 'Their documents have no owner');

  await page.getByRole('button', { name: 'Maya Lindqvist' }).click();
  await captureWithText(page, 'members-transfer', 'Documents that they own');
});
