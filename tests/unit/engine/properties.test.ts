import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { EngineDriver, INITIATOR_ID } from './engineDriver';
import { RouteModel } from './RouteModel';
import {
  completeByInitiator,
  recallRound,
  returnForRemovedMember,
} from '../../../core/engine/closing';
import { isAllowed } from '../../../core/engine/permissions';
import { applyScheduledTransitions } from '../../../core/engine/reminders';
import {
  getPendingIds,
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
    { weight: 4, arbitrary: fc.constant('advanceRoute') },
    { weight: 3, arbitrary: fc.constantFrom('send', 'act') },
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
  action: fc.constantFrom('approve', 'return', 'sign', 'decline'),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  durationMs: fc.constantFrom(1, 300_000, 599_999),
});

/** `advanceRoute` stands for whichever legal action moves the route on, so that runs reach its end. */
function resolveOperation(driver: EngineDriver, operation) {
  if (operation.type !== 'advanceRoute') return operation;
  const [pending] = listPendingParticipants(driver.state);
  if (!pending) return { ...operation, type: 'send', userId: INITIATOR_ID };
  return {
    type: 'act',
    userId: pending.userId,
    action: pending.role === 'signer' ? 'sign' : 'approve',
  };
}

function applyToEngine(driver: EngineDriver, { type, userId, action, steps, durationMs }) {
  if (type === 'advanceTime') driver.now += durationMs;
  const operations = {
    send: () => driver.send(steps, { userId }),
    act: () => driver.act(userId, action),
    replaceFile: () => driver.replaceFile(userId),
    recall: () => driver.apply(userId, (state, command) => recallRound(state, command, 'Reason')),
    complete: () => driver.apply(userId, completeByInitiator),
    removeMember: () =>
      driver.apply('system', (state, command) => returnForRemovedMember(state, command, userId)),
    advanceTime: () => driver.apply('system', applyScheduledTransitions),
  };
  try {
    return operations[type]().events.map((event) => event.action);
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

function applyToModel(model: RouteModel, { type, userId, action, steps, durationMs }) {
  if (type === 'advanceTime') return model.advanceTime(durationMs);
  return model[type](userId, type === 'send' ? steps : action);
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
const runsArbitrary = fc.array(operationArbitrary, { minLength: 8, maxLength: 24 });
const results = fc.sample(runsArbitrary, { seed: 20270108, numRuns: 250 }).flatMap(runOperations);

describe('over random routes and operations, legal or not, the engine', () => {
  it('reaches every status', () => {
    expect(new Set(results.map(({ after }) => after.status))).toEqual(
      new Set(documentStatusSchema.options),
    );
  });

  it('agrees with the model on status, round and pending users', () => {
    for (const { operation, after, expectedState } of results) {
      expect(
        { status: after.status, round: after.round, pendingIds: getPendingIds(after) },
        JSON.stringify(operation),
      ).toEqual(expectedState);
    }
  });

  it('logs the events that the model expects, and refuses what the model refuses', () => {
    for (const { operation, actions, expectedActions } of results)
      expect(actions, JSON.stringify(operation)).toEqual(expectedActions);
  });

  it('never changes a declined or completed document', () => {
    for (const { before, after } of results.filter((result) =>
      ['declined', 'completed'].includes(result.before.status),
    )) {
      expect({ ...after, revision: before.revision }).toEqual(before);
    }
  });

  it('always leaves an unfinished document with a pending user, an editor or a scheduled completion', () => {
    for (const { after } of results.filter(
      (result) => !['declined', 'completed'].includes(result.after.status),
    )) {
      expect(
        getPendingIds(after).length > 0 ||
          isAllowed(after, INITIATOR_ID, 'edit') ||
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
        .map(({ userId }) => userId);
      const signedIds = commits
        .flatMap(({ records }) => records)
        .filter(
          ({ collection, record }) =>
            collection === 'signatures' &&
            record.round === after.round &&
            record.sha256 === after.file.sha256,
        )
        .map(({ record }) => record.userId);
      expect(signedIds.sort()).toEqual(signerIds.sort());
    }
  });
});
