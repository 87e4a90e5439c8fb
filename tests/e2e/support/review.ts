import { createPdf } from '../../support/pdfs';
import { createSequentialStep } from '../../support/routes';
import { createTeam, type DraftOptions } from '../../support/team';

/** A document that waits for its coordinator, and then for its signer. */
export async function createReview(options?: DraftOptions & { deadline?: number }) {
  const team = await createTeam(['Cora Reed', 'Sam Hale']);
  const [coordinator, signer] = team.members;
  const steps = [createSequentialStep(['coordinator', coordinator], ['signer', signer])];
  const documentId = await team.sendDocument(steps, options);
  const link = { workspaceId: team.workspaceId, path: `/documents/${documentId}` };

  async function resendWithFile(text: string): Promise<void> {
    await team.owner.uploadFile(documentId, await createPdf({ text }));
    await team.owner.call('sendDocument', { documentId, steps, deadline: options?.deadline });
  }
  return { team, coordinator, signer, steps, documentId, link, resendWithFile };
}
