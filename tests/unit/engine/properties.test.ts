import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { PAST_TIME, RouteModel } from './RouteModel';
import { verifyAuditChain } from '../../../core/audit/verifyChain';
import { completeByInitiator, recallRound } from '../../../core/engine/closing';
import { delegateOwnTurns, takeBackOwnTurns } from '../../../core/engine/delegation';
import { detachRemovedMember } from '../../../core/engine/memberChanges';
import { transferOwnership } from '../../../core/engine/ownership';
import { isAllowed } from '../../../core/engine/permissions';
import {
  applyScheduledTransitions,
  getReminderTime,
  setDeadline,
} from '../../../core/engine/reminders';
import {
  getPendingIds,
  getPrincipal,
  listOutstandingParticipants,
  listParticipants,
  listPendingParticipants,
} from '../../../core/engine/selectors';
import { AppError } from '../../../core/errors';
import { documentStatusSchema } from '../../../core/schemas/document';

const userIdArbitrary = fc.constantFrom(INITIATOR_ID, 'a', 'b', 'c', 'd');
const participantArbitrary = fc.record({
  userId: userIdArbitrary,
  role: fc.constantFrom('coordinator', 'signer', 'observer'),
});
const stepArbitrary = fc.record({
  mode: fc.constantFrom('sequential', 'parallel'),
  participants: fc.oneof(
    {
      weight: 9,
      arbitrary: fc.uniqueArray(participantArbitrary, {
        minLength: 1,
        maxLength: 3,
        selector: ({ userId }) => userId,
      }),
    },
    { weight: 1, arbitrary: fc.array(participantArbitrary, { maxLength: 3 }) },
  ),
});
const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 5, arbitrary: fc.constant('advanceRoute') },
    { weight: 3, arbitrary: fc.constantFrom('send', 'act') },
    { weight: 2, arbitrary: fc.constant('delegateLastTurn') },
    { weight: 2, arbitrary: fc.constantFrom('delegate', 'takeBack', 'changeDeadline', 'transfer') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'replaceFile',
        'recall',
        'complete',
        'removeMember',
        'advanceTime',
      ),
    },
  ),
  userId: fc.oneof(fc.constant(INITIATOR_ID), userIdArbitrary),
  otherUserId: fc.oneof(fc.constant('e'), userIdArbitrary, userIdArbitrary),
  deadline: fc.constantFrom(null, PAST_TIME, Date.UTC(2028, 0, 1), Date.UTC(2029, 0, 1)),
  action: fc.constantFrom('approve', 'return', 'sign', 'decline'),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  durationMs: fc.constantFrom(1, 300_000, 599_999),
});

/**
 * `advanceRoute` stands for whichever legal action moves the route on, so that runs reach its end.
 * The server transfers only a sent document, and only to someone other than its owner.
 */
function resolveOperation(driver: EngineDriver, operation) {
  const { status, initiator } = driver.state;
  if (
    operation.type === 'transfer' &&
    (status === 'draft' || operation.otherUserId === initiator.userId)
  )
    return { ...operation, type: 'advanceTime' };
  if (operation.type === 'delegateLastTurn') {
    const turn = listOutstandingParticipants(driver.state).at(-1);
    return { ...operation, type: 'delegate', userId: getPrincipal(turn ?? initiator).userId };
  }
  if (operation.type !== 'advanceRoute') return operation;
  const [pending] = listPendingParticipants(driver.state);
  if (!pending) return { ...operation, type: 'send', userId: initiator.userId };
  return {
    type: 'act',
    userId: pending.userId,
    action: pending.role === 'signer' ? 'sign' : 'approve',
  };
}

function applyToEngine(driver: EngineDriver, operation) {
  const { type, userId, otherUserId, action, steps, deadline, durationMs } = operation;
  if (type === 'advanceTime') driver.now += durationMs;
  const operations = {
    send: () => driver.send(steps, { userId }),
    act: () => driver.act(userId, action),
    replaceFile: () => driver.replaceFile(userId),
    recall: () => driver.apply(userId, (state, command) => recallRound(state, command, 'Reason')),
    complete: () => driver.apply(userId, completeByInitiator),
    removeMember: () =>
      driver.apply('system', (state, command) => detachRemovedMember(state, command, userId)),
    delegate: () =>
      driver.apply(userId, (state, command) =>
        delegateOwnTurns(state, command, createPerson(otherUserId)),
      ),
    takeBack: () => driver.apply(userId, takeBackOwnTurns),
    changeDeadline: () =>
      driver.apply(userId, (state, command) => setDeadline(state, command, deadline)),
    transfer: () =>
      driver.apply('admin', (state) => transferOwnership(state, createPerson(otherUserId))),
    advanceTime: () => driver.apply('system', applyScheduledTransitions),
  };
  try {
    return operations[type]().events.map((event) => event.action);
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

function applyToModel(model: RouteModel, operation) {
  if (operation.type === 'advanceTime') return model.advanceTime(operation.durationMs);
  return model[operation.type](operation.userId, operation);
}

function runOperations(operations) {
  const driver = new EngineDriver();
  const model = new RouteModel();
  return operations.map((generatedOperation) => {
    const operation = resolveOperation(driver, generatedOperation);
    const before = driver.state;
    const actions = applyToEngine(driver, operation);
    const expectedActions = applyToModel(model, operation);
    const expectedState = {
      status: model.status,
      round: model.round,
      pendingIds: model.pendingIds,
      ownerId: model.ownerId,
      senderId: model.senderId,
      deadline: model.deadline,
    };
    return {
      operation,
      before,
      after: driver.state,
      commits: [...driver.commits],
      actions,
      expectedActions,
      expectedState,
    };
  });
}

// Signing dominates the run time, so every property reads the same seeded sample of runs.
const runsArbitrary = fc.array(operationArbitrary, { minLength: 8, maxLength: 32, size: 'max' });
const results = fc.sample(runsArbitrary, { seed: 20270108, numRuns: 200 }).flatMap(runOperations);

describe('over random routes and operations, legal or not, the engine', () => {
  it('reaches every status', () => {
    expect(new Set(results.map(({ after }) => after.status))).toEqual(
      new Set(documentStatusSchema.options),
    );
  });

  it.each([
    ['takeBack', ['delegation_ended']],
    ['removeMember', ['delegation_ended']],
    ['transfer', ['transferred', 'delegation_ended']],
    ['changeDeadline', ['deadline_changed']],
  ])('meets a %s that logs %j', (type, loggedActions) => {
    const matches = results.filter(({ operation }) => operation.type === type);
    expect(matches.map(({ actions }) => actions)).toContainEqual(loggedActions);
  });

  it('never lets one person stand for two, or the sender for anyone', () => {
    for (const { after } of results) {
      const turns = listParticipants(after).filter(({ role }) => role !== 'observer');
      for (const { userId, onBehalfOf } of turns.filter((turn) => turn.onBehalfOf)) {
        const otherTurns = turns.filter((turn) => getPrincipal(turn).userId !== onBehalfOf.userId);
        const requiredIds = otherTurns.flatMap((turn) => [turn.userId, getPrincipal(turn).userId]);
        expect([after.sender.userId, ...requiredIds]).not.toContain(userId);
      }
    }
  });

  it("keeps a round's people, roles and order", () => {
    const describeRoute = (state) =>
      listParticipants(state)
        .map((turn) => `${getPrincipal(turn).userId} ${turn.role}`)
        .join();
    for (const { before, after } of results.filter(
      (result) => result.before.round === result.after.round,
    ))
      expect(describeRoute(after)).toBe(describeRoute(before));
  });

  it('schedules a reminder exactly while someone is pending', () => {
    for (const { after } of results)
      expect(getReminderTime(after) !== null).toBe(getPendingIds(after).length > 0);
  });

  it('keeps the audit chain intact through a transfer', () => {
    for (const { after, commits } of results.filter(
      ({ operation }) => operation.type === 'transfer',
    )) {
      const events = commits.flatMap((commit) => commit.events);
      expect(verifyAuditChain(events, after.auditHead).isIntact).toBe(true);
    }
  });

  it('agrees with the model on status, round, holders, owner, sender and deadline', () => {
    for (const { operation, after, expectedState } of results) {
      expect(
        {
          status: after.status,
          round: after.round,
          pendingIds: getPendingIds(after),
          ownerId: after.initiator.userId,
          senderId: after.sender.userId,
          deadline: after.deadline,
        },
        JSON.stringify(operation),
      ).toEqual(expectedState);
    }
  });

  it('logs the events that the model expects, and refuses what the model refuses', () => {
    for (const { operation, actions, expectedActions } of results)
      expect(actions, JSON.stringify(operation)).toEqual(expectedActions);
  });

  it('changes nothing but the owner of a declined or completed document', () => {
    for (const { operation, before, after } of results.filter((result) =>
      ['declined', 'completed'].includes(result.before.status),
    )) {
      expect({
        ...after,
        revision: before.revision,
        initiator: before.initiator,
        auditHead: operation.type === 'transfer' ? before.auditHead : after.auditHead,
      }).toEqual(before);
    }
  });

  it('always leaves an unfinished document with a pending user, an editor or a scheduled completion', () => {
    for (const { after } of results.filter(
      (result) => !['declined', 'completed'].includes(result.after.status),
    )) {
      expect(
        getPendingIds(after).length > 0 ||
          isAllowed(after, after.initiator.userId, 'edit') ||
          after.completesAt !== null,
      ).toBe(true);
    }
  });

  it("is signed only when every signer has signed this round's file", () => {
    for (const { after, commits } of results.filter((result) =>
      ['signed', 'completed'].includes(result.after.status),
    )) {
      const signerIds = listParticipants(after)
        .filter(({ role }) => role === 'signer')
        .map((turn) => `${turn.userId} for ${getPrincipal(turn).userId}`);
      const signedIds = commits
        .flatMap(({ records }) => records)
        .filter(
          ({ collection, record }) =>
            collection === 'signatures' &&
            record.round === after.round &&
            record.sha256 === after.file.sha256,
        )
        .map(({ record }) => `${record.userId} for ${getPrincipal(record).userId}`);
      expect(signedIds.sort()).toEqual(signerIds.sort());
    }
  });
});
