import { expect, test } from 'vitest';

import { listMail } from '../support/mailbox';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

test('a notice reaches the SMTP server with Cyrillic, Latin and CJK names intact, and no file', async () => {
  const team = await createTeam(['Пётр Dvořák 陈']);
  const {
    owner,
    members: [initiator],
  } = team;
  const title = 'Акт сверки №7 陈';

  await team.sendDocument([createSequentialStep(['signer', owner])], { initiator, title });

  await expect
    .poll(() => listMail(owner.profile.email))
    .toMatchObject([
      {
        subject: `Signature needed: ${title}`,
        text: expect.stringContaining('Пётр Dvořák 陈 asks you to sign'),
        html: expect.stringContaining('Пётр Dvořák 陈 asks you to sign'),
        attachments: [],
      },
    ]);
});
