import assert from 'node:assert/strict';

import pRetry from 'p-retry';

import type { FaultyNetwork } from './faultyNetwork';
import type { Scenario } from './scenarios';
import { DAY_MS, SECOND_MS } from '../../core/durations';
import { getRequiredUserIds } from '../../core/engine/delegation';
import { listPendingParticipants } from '../../core/engine/selectors';
import type { AuditAction } from '../../core/schemas/auditEvent';
import type { DocumentStatus } from '../../core/schemas/document';
import type { RouteAction, RouteRole } from '../../core/schemas/route';
import { CallFailure } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { createPdf } from '../support/pdfs';
import type { Team } from '../support/team';

/** What the clients were told about one document, which the store must agree with. */
export interface DocumentLedger {
  documentId: string;
  sha256: string;
  finalStatus: DocumentStatus;
  actions: { userId: string; action: AuditAction }[];
  /** One entry for each time that a participant became pending. */
  turns: { userId: string; role: RouteRole }[];
}

const AUDIT_ACTIONS = {
  approve: 'approved',
  return: 'returned',
  sign: 'signed',
  decline: 'declined',
} as const;
/** Spans three chunks. */
const LARGE_FILE_BYTES = 2_000_000;
/** The first reminder falls due while the route is running. */
const DEADLINE_OFFSET_MS = DAY_MS + 5 * SECOND_MS;

/** Takes one document from its draft to the end of its route. A `leaver` sends it, and is then replaced. */
export async function playScenario(
  team: Team,
  { sendCall, uploadFile }: FaultyNetwork,
  scenario: Scenario,
  title: string,
  leaver?: UserClient,
): Promise<DocumentLedger> {
  const { steps, interruption, batch } = scenario;
  let initiator = leaver ?? getUser(scenario.initiatorId);
  const actions: DocumentLedger['actions'] = [];
  const turns: DocumentLedger['turns'] = [];
  let sha256 = '';

  function getUser(userId: string): UserClient {
    return team.members.find((member) => member.userId === userId) ?? team.owner;
  }

  function recordAction({ userId }: UserClient, action: AuditAction): void {
    actions.push({ userId, action });
  }

  async function uploadVersion(draftId: string, version: number): Promise<void> {
    const paddingBytes = scenario.hasLargeFile ? LARGE_FILE_BYTES : 0;
    const bytes = await createPdf({ text: `${title}, version ${version}`, paddingBytes });
    await uploadFile(initiator, draftId, bytes);
    sha256 = hashBytes(bytes);
  }

  async function createDraft(): Promise<string> {
    const details = { workspaceId: team.workspaceId, title, kind: 'contract' as const };
    const draft = await sendCall(initiator, 'createDraft', () => details);
    await uploadVersion(draft.documentId, 1);
    return draft.documentId;
  }

  async function sendAction(user: UserClient, action: RouteAction): Promise<void> {
    const comment = action === 'return' || action === 'decline' ? 'The total is wrong.' : undefined;
    await Promise.all([
      sendCall(user, 'logView', () => ({ documentId })),
      sendCall(user, 'act', async () => ({
        ...(await user.prepareAction(documentId, action, comment)),
        batchId: batch,
      })),
    ]);
    recordAction(user, 'viewed');
    recordAction(user, AUDIT_ACTIONS[action]);
    if (batch === 'finished') await sendCall(user, 'finishBatch', () => ({ batchId: batch }));
  }

  async function replaceLeaver(): Promise<void> {
    const { owner: admin, workspaceId } = team;
    const [fromUserId, toUserId] = [initiator.userId, scenario.initiatorId];
    await sendCall(admin, 'removeMember', () => ({ workspaceId, userId: fromUserId }));
    await sendCall(admin, 'transferDocuments', () => ({ workspaceId, fromUserId, toUserId }));
    recordAction(admin, 'transferred');
    // The schedule finishes a transfer whose process was killed.
    await pRetry(
      async () => assert.equal((await team.readState(documentId)).initiator.userId, toUserId),
      { retries: 120, minTimeout: 100, maxTimeout: SECOND_MS },
    );
    initiator = getUser(toUserId);
  }

  /** Does nothing if everyone is on the route. */
  async function passFirstTurn(): Promise<void> {
    const state = await team.readState(documentId);
    const [{ userId: holderId, role }] = listPendingParticipants(state);
    const requiredIds = getRequiredUserIds(state, holderId);
    const delegateId = team.members.find(({ userId }) => !requiredIds.includes(userId))?.userId;
    if (!delegateId) return;

    const holder = getUser(holderId);
    await sendCall(holder, 'delegateTurn', () => ({ documentId, userId: delegateId }));
    recordAction(holder, 'delegated');
    // A request is not mailed while it is untrue, and a document that is left pending needs its mail.
    const isKept = scenario.delegation === 'kept' || scenario.isLeftPending;
    turns.push({ userId: isKept ? holderId : delegateId, role });
    if (isKept) return;
    await sendCall(holder, 'revokeDelegation', () => ({ documentId }));
    recordAction(holder, 'delegation_ended');
  }

  async function playRound(interruptedTurnIndex?: number): Promise<DocumentStatus> {
    const deadline = scenario.hasDeadline ? team.server.clock.now() + DEADLINE_OFFSET_MS : null;
    await sendCall(initiator, 'sendDocument', () => ({ documentId, steps, deadline }));
    recordAction(initiator, 'sent');
    if (initiator === leaver) await replaceLeaver();
    if (scenario.delegation) await passFirstTurn();
    if (scenario.changesDeadline) {
      const change = { documentId, deadline: team.server.clock.now() + 2 * DAY_MS };
      await sendCall(initiator, 'changeDeadline', () => change);
      recordAction(initiator, 'deadline_changed');
    }
    if (scenario.hasComment) {
      await sendCall(initiator, 'addComment', () => ({
        documentId,
        text: 'Please check the total.',
      }));
      recordAction(initiator, 'commented');
    }

    for (let turnIndex = 0; ; turnIndex++) {
      const pending = listPendingParticipants(await team.readState(documentId));
      turns.push(...pending);
      const [holder] = pending;
      if (!holder) return 'completed';
      if (scenario.isLeftPending) return 'under_review';
      if (turnIndex !== interruptedTurnIndex) {
        await Promise.all(
          pending.map(({ userId, role }) =>
            sendAction(getUser(userId), role === 'signer' ? 'sign' : 'approve'),
          ),
        );
      } else if (interruption?.by === 'initiator' && turnIndex === 0) {
        await sendCall(initiator, 'recallDocument', () => ({ documentId, comment: 'Wrong file.' }));
        recordAction(initiator, 'recalled');
        return 'returned';
      } else {
        await sendAction(getUser(holder.userId), holder.role === 'signer' ? 'decline' : 'return');
        return holder.role === 'signer' ? 'declined' : 'returned';
      }
    }
  }

  async function completeDocument(): Promise<void> {
    try {
      await sendCall(initiator, 'completeDocument', () => ({ documentId }));
      recordAction(initiator, 'completed');
    } catch (error) {
      // The schedule or the route's last coordinator may have completed it first.
      if (!(error instanceof CallFailure && error.code === 'document_not_signed')) throw error;
    }
  }

  if (scenario.hasDeletedDraft) {
    const draftId = await createDraft();
    await sendCall(initiator, 'deleteDraft', () => ({ documentId: draftId }));
  }
  const documentId = await createDraft();
  recordAction(initiator, 'created');

  let finalStatus = await playRound(interruption?.turnIndex);
  if (finalStatus === 'returned') {
    await uploadVersion(documentId, 2);
    finalStatus = await playRound();
  }
  if (finalStatus === 'completed' && scenario.isCompletedByInitiator) await completeDocument();
  return { documentId, sha256, finalStatus, actions, turns };
}
