import { HOSTILE_TEXT, NORMALIZED_TEXT } from '../support/hostileText';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';
import { openTab } from './support/documents';
import { expect, type OpenOptions, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';

// Each value has its own prefix, so that an assertion cannot pass on another field.
const TITLE = `Lease ${NORMALIZED_TEXT}`;
const NAME = `Ines ${NORMALIZED_TEXT}`;
const COMMENT = `Remark ${NORMALIZED_TEXT}`;

let session: OpenOptions;
let documentPath: string;

test.beforeEach(async () => {
  const { owner, members, workspaceId, sendDocument } = await createTeam([NAME]);
  const [initiator] = members;
  const documentId = await sendDocument([createSequentialStep(['signer', owner])], {
    initiator,
    title: `Lease ${HOSTILE_TEXT}`,
    counterparty: `Acme ${HOSTILE_TEXT}`,
  });
  await initiator.call('addComment', { documentId, text: `Remark ${HOSTILE_TEXT}` });
  session = { user: owner, workspaceId };
  documentPath = `/documents/${documentId}`;
});

test("users' text stays text in the Inbox", async ({ openApp }) => {
  const card = getDocumentCard(await openApp(session), TITLE);

  await expect(card).toContainText(`Acme ${NORMALIZED_TEXT}`);
  await expect(card).toContainText(`From ${NAME}`);
});

test("users' text stays text in a notice", async ({ openApp }) => {
  const page = await openApp({ ...session, path: '/notices' });

  const notice = page.getByTestId('notice').filter({ hasText: COMMENT });
  await expect(notice).toContainText(TITLE);
  await expect(notice).toContainText(NAME);
});

test("users' text stays text in comments and history", async ({ openApp }) => {
  const page = await openApp({ ...session, path: documentPath });
  await expect(page.getByRole('heading', { name: TITLE, exact: true })).toBeVisible();

  await openTab(page, 'Comments');
  await expect(page.getByText(COMMENT, { exact: true })).toBeVisible();

  await openTab(page, 'History');
  await expect(page.getByText(`${NAME} sent`)).toBeVisible();
});
