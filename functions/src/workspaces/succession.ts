import { askAdminsForSuccessor } from './askAdminsForSuccessor';
import { requireColleague } from './memberships';
import { runTransfer } from './runTransfer';
import { MINUTE_MS } from '../../../core/durations';
import { queryOwnedTeamRoutes } from '../../../core/queries/savedRoutes';
import { queryDueFormerMembers } from '../../../core/queries/schedule';
import { queryOwnedDocuments } from '../../../core/queries/succession';
import { pickPerson } from '../../../core/schemas/user';
import { type FormerMember, isColleague, type Membership } from '../../../core/schemas/workspace';
import type { StoreContext } from '../server/context';
import { deferCleanup, MAX_INLINE_DOCUMENTS } from '../server/deferCleanup';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Keeps the schedule's next runs off a long transfer. An interrupted one resumes when it expires. */
export const SUCCESSION_LEASE_MS = 2 * MINUTE_MS;

export type Succession = Pick<FormerMember, 'transfer' | 'shouldAskAdmins'>;

export async function prepareTransfer(
  context: StoreContext,
  admin: Membership,
  successorId: string,
): Promise<FormerMember['transfer']> {
  const successor = await requireColleague(context, admin.workspaceId, successorId);
  return { successor: pickPerson(successor), admin: pickPerson(admin) };
}

/** After the commit, what the person owns is transferred, or they are listed as needing a successor. */
export function stageSuccession(context: StoreContext, fields: Omit<FormerMember, 'dueAt'>): void {
  const { store, clock } = context;
  store.save('formerMembers', { ...fields, dueAt: clock.now() });
  deferCleanup(context, async () => {
    const documentCount = fields.transfer ? await store.count(queryOwnedDocuments(fields)) : 0;
    if (documentCount <= MAX_INLINE_DOCUMENTS) await processSuccession(context, fields.id);
  });
}

/** Continues the successions that were too large for their call, or were interrupted. */
export function processDueSuccessions(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueFormerMembers({ now: parts.clock.now() }), ({ id }) =>
    processSuccession(parts, id),
  );
}

async function processSuccession(parts: ServerParts, id: string): Promise<void> {
  const leased = await runUnitOfWork(parts, (context) => leaseSuccession(context, id));
  if (!leased) return;
  if (leased.transfer) await runTransfer(parts, { ...leased, ...leased.transfer });
  await runUnitOfWork(parts, (context) => finishSuccession(context, leased));
}

/** Null while another run holds the lease, and until the removal has deleted the person's unsent work. */
async function leaseSuccession(
  { store, clock }: StoreContext,
  id: string,
): Promise<FormerMember | null> {
  const formerMember = await store.get('formerMembers', id);
  const now = clock.now();
  if (!formerMember || formerMember.dueAt === null || formerMember.dueAt > now) return null;
  if (await store.get('memberRemovals', id)) return null;

  const leased = { ...formerMember, dueAt: now + SUCCESSION_LEASE_MS };
  store.save('formerMembers', leased);
  return leased;
}

async function finishSuccession(context: StoreContext, leased: FormerMember): Promise<void> {
  const { store } = context;
  const formerMember = await store.get('formerMembers', leased.id);
  if (formerMember?.dueAt !== leased.dueAt) return;

  const [membership, documents, teamRoutes] = await Promise.all([
    store.get('memberships', leased.id),
    store.list(queryOwnedDocuments(leased), 1),
    store.list(queryOwnedTeamRoutes(leased), 1),
  ]);
  const hasRejoined = membership !== null && isColleague(membership);
  if (hasRejoined || documents.length + teamRoutes.length === 0) {
    store.delete('formerMembers', leased.id);
    return;
  }

  store.save('formerMembers', { ...formerMember, transfer: null, dueAt: null });
  // A transfer leaves something behind only if its successor has left too.
  if (formerMember.shouldAskAdmins || formerMember.transfer)
    await askAdminsForSuccessor(context, formerMember);
}
