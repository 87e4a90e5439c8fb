import { captureScreen, captureWithText } from './captureScreen';
import { hideTestLogins } from './hideTestLogins';
import { createContractPdf } from '../../dev/demo/pdf/contractPdf';
import { LEASE } from '../../dev/demo/pdf/contractTexts';
import { getButton } from '../e2e/support/documents';
import { pickFileToCheck } from '../e2e/support/exports';
import { test } from '../e2e/support/fixtures';
import { drawSignature, waitForPlacementPage } from '../e2e/support/marks';
import { openSignSheet } from '../e2e/support/signing';
import { alterOneByte, createSignedDocument, downloadSignedCopy } from '../support/exports';
import { createPlacedStep } from '../support/placements';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

test('Place signatures, the spot in the Sign sheet, and the drawing pad', async ({ openApp }) => {
  const { owner: user, members, workspaceId, createDraft } = await createTeam(['Ada Lind']);
  const bytes = await createContractPdf(LEASE);
  const documentId = await createDraft({ title: 'Warehouse lease', bytes });
  const steps = [
    createPlacedStep(user, { page: 3, y: 0.4 }),
    createSequentialStep(['signer', members[0]]),
  ];
  await user.call('saveRoutePlan', { documentId, steps });
  const page = await openApp({ user, workspaceId, path: `/documents/${documentId}/signatures` });
  await waitForPlacementPage(page, 3);
  await captureScreen(page, 'place-signatures', () => page.locator('canvas').first().waitFor());

  await user.call('sendDocument', { documentId, steps });
  const signSheet = await openSignSheet(page);
  const excerpt = page.getByRole('dialog').locator('canvas').first();
  await captureScreen(page, 'sign-placed', () => excerpt.waitFor());

  await getButton(signSheet, 'Draw my signature').click();
  await drawSignature(page.getByRole('dialog', { name: 'My signature' }));
  await captureScreen(page, 'draw-signature');
});

test('Check a signed copy, with no account', async ({ openApp }) => {
  const team = await createTeam(['Ada Lind', 'Ben Okafor']);
  const copy = await downloadSignedCopy(team.owner, await createSignedDocument(team, team.members));
  const page = await openApp({ path: '/check-copy' });
  await hideTestLogins(page);
  await captureWithText(page, 'check-copy', 'No account needed');

  await pickFileToCheck(page, copy, 'Supply contract (signed).pdf');
  await captureWithText(page, 'check-copy-signed', 'This is what was signed');

  await pickFileToCheck(page, alterOneByte(copy), 'Supply contract, final.pdf');
  await captureWithText(page, 'check-copy-unknown', 'Not a copy that we issued');
});
