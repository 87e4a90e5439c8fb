import { createRecordedTeam } from './recordedTeam';
import { createSequentialStep } from './routes';

export const SIGNATURE_SUBJECT = 'Signature needed: Supply contract';
export const SIGNATURE_PUSH = { title: 'Signature needed', body: 'Supply contract' };

/** A document that waits on `signer`, with its notice still in the outbox. */
export async function createPendingNotice() {
  const team = await createRecordedTeam(['Sam Signer']);
  const [signer] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', signer])]);
  return { team, signer, documentId };
}
