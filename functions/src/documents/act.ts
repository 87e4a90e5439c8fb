import { loadDocument, stageTransition } from './changeDocument';
import { markNoticesRead } from './markNoticesRead';
import { applyAction } from '../../../core/engine/acting';
import { assertThat } from '../../../core/errors';
import { getSignatureId } from '../../../core/signing/documentSignature';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { loadIntactDocument } from '../files/loadIntactDocument';
import { joinBatch } from '../outbox/batches';
import type { CallContext, CallHandler } from '../server/context';

/** A return or a decline endorses nothing, so it is allowed after the stored file has changed. */
async function loadDocumentForAction(context: CallContext<'act'>) {
  const { documentId, action } = context.input;
  if (action === 'approve' || action === 'sign')
    return loadIntactDocument(context, documentId, { allowGuest: true });
  const state = await loadDocument(context, documentId, { allowGuest: true });
  return { state, checkedState: state };
}

export const act: CallHandler<'act'> = async (context) => {
  const { input, caller, store } = context;
  const { documentId, signature } = input;
  const [{ state, checkedState }, signingKey, storedSignature] = await Promise.all([
    loadDocumentForAction(context),
    signature && store.get('signingKeys', getSigningKeyId(caller.id, signature.publicKey)),
    signature && store.get('signatures', getSignatureId(documentId, signature)),
    markNoticesRead(context, documentId),
  ]);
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
