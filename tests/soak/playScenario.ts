import type { FaultyNetwork } from './faultyNetwork';
import type { Scenario } from './scenarios';
import { DAY_MS, SECOND_MS } from '../../core/durations';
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

/** Takes one document from its draft to the end of its route. */
export async function playScenario(
  team: Team,
  { sendCall, uploadFile }: FaultyNetwork,
  scenario: Scenario,
  title: string,
): Promise<DocumentLedger> {
  const { steps, interruption, batch } = scenario;
  const initiator = getUser(scenario.initiatorId);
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

  async function playRound(interruptedTurnIndex?: number): Promise<DocumentStatus> {
    const deadline = scenario.hasDeadline ? team.server.clock.now() + DEADLINE_OFFSET_MS : null;
    await sendCall(initiator, 'sendDocument', () => ({ documentId, steps, deadline }));
    recordAction(initiator, 'sent');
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
