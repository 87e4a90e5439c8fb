import { INITIATOR_ID } from './engineDriver';
import type { RoutePlan } from '../../../core/schemas/route';

const TEN_MINUTES_MS = 600_000;

/**
 * The status flow, written apart from the engine as a queue of turns. Each method returns the audit
 * actions that it must log, or null if the operation must be refused.
 */
export class RouteModel {
  status = 'draft';
  round = 0;
  private turns: Map<string, string>[] = [];
  private signedDurationMs = 0;

  get pendingIds(): string[] {
    return [...(this.turns[0]?.keys() ?? [])];
  }

  replaceFile(userId: string) {
    return this.isEditableBy(userId) ? ['file_uploaded'] : null;
  }

  send(userId: string, steps: RoutePlan) {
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
    this.status = 'under_review';
    this.round += 1;
    return ['sent'];
  }

  act(userId: string, action: string) {
    const requiredRole = action === 'approve' || action === 'return' ? 'coordinator' : 'signer';
    if (this.turns[0]?.get(userId) !== requiredRole) return null;
    if (action === 'return') return this.stopRoute('returned', ['returned']);
    if (action === 'decline') return this.stopRoute('declined', ['declined']);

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
    return userId === INITIATOR_ID && this.status === 'under_review'
      ? this.stopRoute('returned', ['recalled'])
      : null;
  }

  complete(userId: string) {
    return userId === INITIATOR_ID && this.status === 'signed'
      ? this.stopRoute('completed', ['completed'])
      : null;
  }

  removeMember(userId: string) {
    return this.turns.some((turn) => turn.has(userId))
      ? this.stopRoute('returned', ['returned'])
      : [];
  }

  advanceTime(durationMs: number) {
    if (this.status !== 'signed' || this.turns.length > 0) return [];
    this.signedDurationMs += durationMs;
    return this.signedDurationMs >= TEN_MINUTES_MS
      ? this.stopRoute('completed', ['completed'])
      : [];
  }

  private isEditableBy(userId: string) {
    return userId === INITIATOR_ID && (this.status === 'draft' || this.status === 'returned');
  }

  private stopRoute(status: string, actions: string[]) {
    this.status = status;
    this.turns = [];
    return actions;
  }
}
