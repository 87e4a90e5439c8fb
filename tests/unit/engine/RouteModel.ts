import { INITIATOR_ID } from './engineDriver';
import type { RoutePlan } from '../../../core/schemas/route';

const TEN_MINUTES_MS = 600_000;
export const PAST_TIME = Date.UTC(2020, 0, 1);

/**
 * The status flow, written apart from the engine as a queue of turns. Each method returns the audit
 * actions that it must log, or null if the operation must be refused.
 */
export class RouteModel {
  status = 'draft';
  round = 0;
  ownerId = INITIATOR_ID;
  senderId = INITIATOR_ID;
  deadline: number | null = null;
  private turns: Map<string, string>[] = [];
  /** By the id of the person whom the route names. */
  private delegateIds = new Map<string, string>();
  /** Everyone whom this round names or who has acted in it, with the person whom they stand for. */
  private principalIds = new Map<string, string>();
  private signedDurationMs = 0;

  get pendingIds(): string[] {
    return [...(this.turns[0]?.keys() ?? [])].map((userId) => this.getHolderId(userId));
  }

  replaceFile(userId: string) {
    return this.isEditableBy(userId) ? ['file_uploaded'] : null;
  }

  send(userId: string, { steps }: { steps: RoutePlan }) {
    const hasSigner = steps.some((step) => step.participants.some(({ role }) => role === 'signer'));
    const hasInvalidStep = steps.some(
      ({ participants }) =>
        participants.length === 0 ||
        new Set(participants.map((entry) => entry.userId)).size !== participants.length,
    );
    if (!this.isEditableBy(userId) || !hasSigner || hasInvalidStep) return null;

    this.turns = [];
    for (const { mode, participants } of steps) {
      const entries = participants
        .filter(({ role }) => role !== 'observer')
        .map((entry) => [entry.userId, entry.role] as const);
      if (mode === 'sequential') this.turns.push(...entries.map((entry) => new Map([entry])));
      else if (entries.length > 0) this.turns.push(new Map(entries));
    }
    this.delegateIds.clear();
    this.principalIds = new Map(
      this.turns.flatMap((turn) => [...turn.keys()]).map((id) => [id, id]),
    );
    this.senderId = userId;
    this.deadline = null;
    this.status = 'under_review';
    this.round += 1;
    return ['sent'];
  }

  act(holderId: string, { action }: { action: string }) {
    const userId = [...(this.turns[0]?.keys() ?? [])].find(
      (id) => this.getHolderId(id) === holderId,
    );
    const requiredRole = action === 'approve' || action === 'return' ? 'coordinator' : 'signer';
    if (this.turns[0]?.get(userId) !== requiredRole) return null;
    if (action === 'return') return this.stopRoute('returned', ['returned']);
    if (action === 'decline') return this.stopRoute('declined', ['declined']);

    this.principalIds.set(holderId, userId);
    this.turns[0].delete(userId);
    if (this.turns[0].size === 0) this.turns.shift();
    if (action === 'approve')
      return this.turns.length === 0
        ? this.stopRoute('completed', ['approved', 'completed'])
        : ['approved'];
    if (!this.turns.some((turn) => [...turn.values()].includes('signer'))) this.status = 'signed';
    return ['signed'];
  }

  recall(userId: string) {
    return userId === this.ownerId && this.status === 'under_review'
      ? this.stopRoute('returned', ['recalled'])
      : null;
  }

  complete(userId: string) {
    return userId === this.ownerId && this.status === 'signed'
      ? this.stopRoute('completed', ['completed'])
      : null;
  }

  removeMember(userId: string) {
    return this.hasTurn(userId)
      ? this.stopRoute('returned', ['returned'])
      : this.releaseDelegate(userId);
  }

  delegate(userId: string, { otherUserId }: { otherUserId: string }) {
    const standsForId = this.principalIds.get(otherUserId) ?? this.findDelegatorId(otherUserId);
    const isRequired = [userId, this.ownerId, this.senderId].includes(otherUserId);
    if (!this.hasTurn(userId) || isRequired || (standsForId ?? userId) !== userId) return null;
    if (this.getHolderId(userId) === otherUserId) return [];
    this.delegateIds.set(userId, otherUserId);
    return ['delegated'];
  }

  takeBack(userId: string) {
    return this.hasTurn(userId) && this.delegateIds.delete(userId) ? ['delegation_ended'] : null;
  }

  changeDeadline(userId: string, { deadline }: { deadline: number | null }) {
    if (userId !== this.ownerId || this.turns.length === 0 || deadline === PAST_TIME) return null;
    if (deadline === this.deadline) return [];
    this.deadline = deadline;
    return ['deadline_changed'];
  }

  transfer(_adminId: string, { otherUserId }: { otherUserId: string }) {
    this.ownerId = otherUserId;
    return ['transferred', ...this.releaseDelegate(otherUserId)];
  }

  advanceTime(durationMs: number) {
    if (this.status !== 'signed' || this.turns.length > 0) return [];
    this.signedDurationMs += durationMs;
    return this.signedDurationMs >= TEN_MINUTES_MS
      ? this.stopRoute('completed', ['completed'])
      : [];
  }

  private hasTurn(userId: string) {
    return this.turns.some((turn) => turn.has(userId));
  }

  private getHolderId(userId: string) {
    return this.delegateIds.get(userId) ?? userId;
  }

  private findDelegatorId(delegateId: string) {
    return [...this.delegateIds.keys()].find(
      (userId) => this.hasTurn(userId) && this.getHolderId(userId) === delegateId,
    );
  }

  private releaseDelegate(delegateId: string) {
    return this.delegateIds.delete(this.findDelegatorId(delegateId)) ? ['delegation_ended'] : [];
  }

  private isEditableBy(userId: string) {
    return userId === this.ownerId && (this.status === 'draft' || this.status === 'returned');
  }

  private stopRoute(status: string, actions: string[]) {
    this.status = status;
    this.turns = [];
    return actions;
  }
}
