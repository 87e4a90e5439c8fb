import { loadDocument, stageTransition } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { applyAction } from '../../../core/engine/acting';
import { assertThat } from '../../../core/errors';
import { getSignatureId } from '../../../core/signing/documentSignature';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { requireIntactFile } from '../files/requireIntactFile';
import { joinBatch } from '../outbox/batches';
import type { CallHandler } from '../server/context';

export const act: CallHandler<'act'> = async (context) => {
  const { input, caller, store } = context;
  const { documentId, signature } = input;
  const [state, signingKey, storedSignature] = await Promise.all([
    loadDocument(context, documentId, { allowGuest: true }),
    signature && store.get('signingKeys', getSigningKeyId(caller.id, signature.publicKey)),
    signature && store.get('signatures', getSignatureId(documentId, signature)),
    markNoticesRead(context, documentId),
  ]);
  const isEndorsement = input.action === 'approve' || input.action === 'sign';
  const checkedState = isEndorsement ? await requireIntactFile(context, state) : state;
  const { email, drawing } = caller;
  const signerDetails = { email, ...(drawing && { drawing }) };
  stageTransition(joinBatch(context, input.batchId), state, (command) =>
    applyAction(checkedState, command, { ...input, signingKey, signerDetails }),
  );
  // The signed message names no signer or step, so any reader could submit a copy of a signature.
  assertThat(!storedSignature, 'signature_invalid');
  // A concurrent revocation of the key must fail this commit.
  if (signingKey) store.requireUnchanged('signingKeys', signingKey.id);
};
