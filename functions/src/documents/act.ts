import { loadDocument, stageTransition } from './changeDocument';
import { applyAction } from '../../../core/engine/acting';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { getBatchKey } from '../outbox/enqueueMessages';
import type { CallHandler } from '../server/context';

export const act: CallHandler<'act'> = async (context) => {
  const { input, caller, store } = context;
  const [state, signingKey] = await Promise.all([
    loadDocument(context, input.documentId),
    input.signature &&
      store.get('signingKeys', getSigningKeyId(caller.id, input.signature.publicKey)),
  ]);
  const outboxBatchKey = input.batchId ? getBatchKey(caller.id, input.batchId) : undefined;
  stageTransition({ ...context, outboxBatchKey }, state, (command) =>
    applyAction(state, command, { ...input, signingKey }),
  );
  // Saving the key unchanged makes the commit fail if a revocation has committed since the read.
  if (signingKey) store.save('signingKeys', signingKey);
};
