import { afterAll, beforeAll, expect, test } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { auditRun, type RunEvidence } from '../soak/auditRun';
import { performSoak } from '../soak/performSoak';

const cleanups: (() => unknown)[] = [];
let run: Awaited<ReturnType<typeof performSoak>>;

beforeAll(async () => {
  const options = { userCount: 6, documentCount: 12, faultCycleLength: 4, seed: 1 };
  run = await performSoak(options, (cleanup) => cleanups.unshift(cleanup));
}, 3 * MINUTE_MS);

afterAll(async () => {
  for (const cleanup of cleanups) await cleanup();
});

function findCompletionMail({ mails }: RunEvidence) {
  return mails.find(({ text }) => text.includes('signed and completed'));
}

test('a short run meets every kind of fault', () => {
  expect(Object.entries(run.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
});

test('a short run includes delegation, a deadline change and a transfer', () => {
  expect(run.evidence.store.auditEvents.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['delegated', 'deadline_changed', 'transferred']),
  );
});

test('the refused mail is logged', () => {
  expect(run.evidence.log).toContain('Delivery failed');
});

test('nothing is lost, repeated or damaged under those faults', () => {
  expect(auditRun(run.evidence)).toEqual([]);
});

test.each<[problem: string, plantFault: (evidence: RunEvidence) => unknown]>([
  [
    'Missing action',
    ({ ledgers: [{ actions }] }) => actions.push({ ...actions[0], action: 'approved' }),
  ],
  ['Unexpected action', ({ ledgers }) => ledgers[0].actions.pop()],
  ['Broken chain', ({ store }) => store.auditEvents[0].at++],
  ['Missing signature', ({ store }) => store.signatures.pop()],
  ['Invalid signature', ({ store }) => store.signatures[0].signedAt++],
  [
    'Missing mail',
    (evidence) => {
      const { to } = findCompletionMail(evidence);
      evidence.mails = evidence.mails.filter((mail) => mail.to !== to);
    },
  ],
  ['Repeated mail', (evidence) => evidence.mails.push(findCompletionMail(evidence))],
  ['Unexpected mail', (evidence) => (findCompletionMail(evidence).to = 'stranger@example.com')],
  ['Missing push', ({ pushes }) => pushes.splice(0)],
  ['Missing notice', ({ ledgers: [{ turns }] }) => turns.push(turns[0])],
  ['Logged value', (evidence) => (evidence.log += evidence.store.documentStates[0].title)],
  ['Damaged file', ({ store }) => store.fileChunks[0].bytes.reverse()],
  [
    'Unexpected chunk',
    ({ store }) => store.fileChunks.push({ ...store.fileChunks[0], id: 'orphan_0' }),
  ],
])('the audit reports a planted fault as "%s"', (problem, plantFault) => {
  const evidence = structuredClone(run.evidence);

  plantFault(evidence);

  expect(auditRun(evidence)).toContainEqual(expect.stringContaining(problem));
});
