import { applyAction } from '../../../core/engine/acting';
import { type Commit, prepareCommit } from '../../../core/engine/commit';
import { attachFile, createDraftState, editPlan } from '../../../core/engine/drafting';
import { startRound } from '../../../core/engine/sending';
import { chainTransitions, type Command, type Transition } from '../../../core/engine/transition';
import { hashText } from '../../../core/hashing';
import type { DocumentKind, DocumentState } from '../../../core/schemas/document';
import type { RouteAction, RoutePlan } from '../../../core/schemas/route';
import { pickPerson } from '../../../core/schemas/user';
import { signDocument } from '../../../core/signing/documentSignature';

export const INITIATOR_ID = 'initiator';
const SECRET_KEY = new Uint8Array(32).fill(7);

/** A user id that starts with "guest" gives a guest. */
export function createPerson(userId: string) {
  const isGuest = userId.startsWith('guest');
  return pickPerson({ userId, fullName: `Name of ${userId}`, position: null, isGuest });
}

/** Runs engine functions on one document in memory, and keeps every commit. */
export class EngineDriver {
  now = Date.UTC(2027, 0, 1);
  readonly commits: Commit[] = [];

  constructor(kind: DocumentKind = 'contract') {
    const fields = {
      id: 'doc',
      workspaceId: 'workspace',
      title: 'Contract',
      kind,
      folderId: null,
      counterparty: null,
    };
    const command = { actor: createPerson(INITIATOR_ID), at: this.now };
    this.commits.push(prepareCommit(createDraftState(fields, command), command));
    this.replaceFile(INITIATOR_ID);
  }

  get state(): DocumentState {
    return this.commits.at(-1).state;
  }

  apply(userId: string, decide: (state: DocumentState, command: Command) => Transition): Commit {
    const command = { actor: createPerson(userId), at: this.now };
    const commit = prepareCommit(decide(this.state, command), command);
    this.commits.push(commit);
    return commit;
  }

  replaceFile(userId: string): Commit {
    const fileId = `file${this.commits.length}`;
    const file = {
      fileId,
      fileName: 'contract.pdf',
      sha256: hashText(fileId),
      pageCount: 3,
      byteCount: 100,
    };
    return this.apply(userId, (state, command) => attachFile(state, command, file));
  }

  /** `colleagues` adds deputies, and replaces the route's people who have the same id. */
  send(steps: RoutePlan, { userId = INITIATOR_ID, deadline = null, colleagues = [] } = {}): Commit {
    const members = steps
      .flatMap((step) => step.participants)
      .filter(
        (participant) => !colleagues.some((colleague) => colleague.userId === participant.userId),
      )
      .map((participant) => createPerson(participant.userId))
      .concat(colleagues);
    return this.apply(userId, (state, command) =>
      chainTransitions(editPlan(state, command, { steps, deadline }), (planned) =>
        startRound(planned, command, members),
      ),
    );
  }

  act(userId: string, action: RouteAction, overrides = {}): Commit {
    const { id: documentId, round, sentFile } = this.state;
    const sha256 = sentFile?.sha256 ?? hashText('');
    const signature =
      action === 'sign'
        ? signDocument({ documentId, sha256, signedAt: this.now, ...overrides }, SECRET_KEY)
        : null;
    const signingKey = signature && {
      id: 'key',
      userId,
      publicKey: signature.publicKey,
      deviceName: 'Phone',
      createdAt: 0,
      consentedAt: 0,
      revokedAt: null,
    };
    const input = { action, round, sha256, comment: 'Reason', signature, signingKey, ...overrides };
    return this.apply(userId, (state, command) => applyAction(state, command, input));
  }
}
