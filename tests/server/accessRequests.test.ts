import { expect, it } from 'vitest';

import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

async function createAccessRequest() {
  const team = await createRecordedTeam(['Sam Signer', 'Rae Reader']);
  const [signer, requester] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
  await requester.call('requestAccess', { documentId });
  return { team, requester, answer: { documentId, userId: requester.userId } };
}

it('an access request is mailed to the owner', async () => {
  const { team } = await createAccessRequest();

  await team.deliverAfter();

  expect(team.getSubjects(team.owner)).toEqual(['Access requested: Supply contract']);
});

it.each(['shareDocument', 'declineAccess'] as const)(
  'an access request is not mailed after %s',
  async (name) => {
    const { team, answer } = await createAccessRequest();

    await team.owner.call(name, answer);
    await team.deliverAfter();

    expect(team.getSubjects(team.owner)).toEqual([]);
  },
);

it('an access request grants nothing by itself', async () => {
  const { requester, answer } = await createAccessRequest();
  await expect(requester.downloadFile(answer.documentId)).rejects.toMatchObject({
    code: 'document_access_denied',
  });
});

it('an access request cannot be repeated within a day', async () => {
  const { requester, answer } = await createAccessRequest();
  await expect(requester.call('requestAccess', answer)).rejects.toMatchObject({
    code: 'access_already_requested',
  });
});
