import type { CollectionRecord } from '../collections';
import { assertThat } from '../errors';
import { advanceRoute } from './advancing';
import { interruptRound, updateParticipants } from './closing';
import { createCommentRecords } from './commenting';
import { assertAllowed } from './permissions';
import { findPendingParticipant, listPendingParticipants } from './selectors';
import { chainTransitions, type Command, createTransition, type Transition } from './transition';
import type { DocumentState } from '../schemas/document';
import type { RouteAction } from '../schemas/route';
import type { DeviceSignature, Signature, SigningKey } from '../schemas/signature';
import {
  getSignatureId,
  MAX_CLOCK_SKEW_MS,
  verifyDocumentSignature,
} from '../signing/documentSignature';

export interface ActionInput {
  action: RouteAction;
  /** The round and file hash that the actor saw. */
  round: number;
  sha256: string;
  comment: string | null;
  signature: DeviceSignature | null;
  /** The actor's registered key for `signature.publicKey`, if there is one. */
  signingKey: SigningKey | null;
  /** What a signature records of the actor's profile besides the name and position. */
  signerDetails?: Pick<Signature, 'email' | 'drawing'>;
}

const OUTCOMES = {
  approve: 'approved',
  return: 'returned',
  sign: 'signed',
  decline: 'declined',
} as const;

export function applyAction(
  state: DocumentState,
  { actor: caller, at }: Command,
  input: ActionInput,
): Transition {
  const onBehalfOf = findPendingParticipant(state, caller.userId)?.onBehalfOf;
  const actor = { ...caller, ...(onBehalfOf && { onBehalfOf }) };
  const command = { actor, at };
  const { action, comment } = input;
  assertThat(
    input.round === state.round && input.sha256 === state.sentFile?.sha256,
    'document_out_of_date',
  );
  assertAllowed(state, actor.userId, action);

  const outcome = OUTCOMES[action];
  const actingParticipants = listPendingParticipants(state).filter(
    ({ userId }) => userId === actor.userId,
  );
  const signatureRecords = action === 'sign' ? [createSignatureRecord(state, command, input)] : [];
  const acted = createTransition(
    updateParticipants(state, actingParticipants, { ...actor, state: outcome, actedAt: at }),
    {
      // A `signed` event carries the signature value, which binds the signature into the audit chain.
      events: [
        {
          action: outcome,
          actor,
          detail: action === 'sign' ? input.signature?.signature : comment,
        },
      ],
      records: [...signatureRecords, ...createCommentRecords(state, command, comment)],
    },
  );

  if (outcome === 'approved' || outcome === 'signed') {
    return chainTransitions(acted, (next) => advanceRoute(next, command));
  }
  assertThat(comment, 'reason_required');
  return chainTransitions(acted, (next) =>
    interruptRound(next, { cause: outcome, person: actor, comment, at }),
  );
}

function createSignatureRecord(
  state: DocumentState,
  command: Command,
  input: ActionInput,
): CollectionRecord {
  const { signature, signingKey, sha256, round } = input;
  assertThat(signature, 'signature_required');
  assertThat(signingKey, 'key_unknown');
  assertThat(signingKey.revokedAt === null, 'key_revoked');
  assertThat(
    Math.abs(signature.signedAt - command.at) <= MAX_CLOCK_SKEW_MS,
    'signature_time_invalid',
  );
  assertThat(state.sentAt !== null && signature.signedAt >= state.sentAt, 'signature_time_invalid');

  const record = {
    ...command.actor,
    ...input.signerDetails,
    ...signature,
    id: getSignatureId(state.id, signature),
    documentId: state.id,
    round,
    sha256,
  };
  assertThat(verifyDocumentSignature(record), 'signature_invalid');
  return { collection: 'signatures', record };
}
