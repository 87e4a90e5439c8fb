import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { DAY_MS, MINUTE_MS } from '../../../core/durations';
import { completeByInitiator } from '../../../core/engine/closing';
import { appendComment } from '../../../core/engine/commenting';
import { toDocumentRow } from '../../../core/engine/projections';
import { nudgePending } from '../../../core/engine/reminders';
import { findRouteErrors, hasCoordinatorAfterSigners } from '../../../core/engine/routeValidation';
import { getReaderIds, isOverdue } from '../../../core/engine/selectors';
import { startRound } from '../../../core/engine/sending';
import { addShare, removeShare } from '../../../core/engine/sharing';
import { createParallelStep, createSequentialStep } from '../../support/routes';

const [coordinator, signer, observer] = ['coordinator', 'signer', 'observer'].map(createPerson);
const SIGNER_ROUTE = [createSequentialStep(['signer', signer], ['observer', observer])];

function createSentDocument(steps = SIGNER_ROUTE, deadlineInMs = null) {
  const driver = new EngineDriver();
  driver.send(steps, { deadline: deadlineInMs && driver.now + deadlineInMs });
  return driver;
}

function expectRefusal(operation: () => unknown, code: string) {
  expect(operation).toThrow(expect.objectContaining({ code }));
}

describe('sending', () => {
  const createSteps = (count) =>
    Array.from({ length: count }, () => createSequentialStep(['signer', signer]));
  const createSigners = (count) => [
    createParallelStep(
      ...Array.from({ length: count }, (_, index) => ['signer', { userId: `user${index}` }]),
    ),
  ];

  it.each([
    ['20 steps', createSteps(20)],
    ['50 participants', createSigners(50)],
  ])('accepts %s', (_, steps) => {
    expect(createSentDocument(steps).state.status).toBe('under_review');
  });

  it.each([
    ['route_too_many_steps', createSteps(21)],
    ['route_too_many_participants', createSigners(51)],
    ['route_no_signer', [createSequentialStep(['coordinator', coordinator])]],
    ['route_empty_step', [...SIGNER_ROUTE, createParallelStep()]],
    ['route_duplicate_user', [createParallelStep(['signer', signer], ['observer', signer])]],
  ])('refuses with %s', (code, steps) => {
    expectRefusal(() => createSentDocument(steps), code);
  });

  it('refuses a deadline in the past', () => {
    expectRefusal(() => createSentDocument(SIGNER_ROUTE, -1), 'deadline_in_past');
  });

  it('names the step that holds a departed member', () => {
    const steps = [
      createSequentialStep(['signer', signer]),
      createSequentialStep(['coordinator', coordinator]),
    ];
    expect(findRouteErrors({ steps, deadline: null }, new Map([['signer', signer]]), 0)).toEqual([
      { code: 'not_a_member', stepIndex: 1 },
    ]);
  });

  it.each([
    [false, createSequentialStep(['coordinator', coordinator], ['signer', signer])],
    [true, createSequentialStep(['signer', signer], ['coordinator', coordinator])],
    [true, createParallelStep(['coordinator', coordinator], ['signer', signer])],
  ])('reports whether a coordinator can come after the signers: %s', (expected, step) => {
    expect(hasCoordinatorAfterSigners([step])).toBe(expected);
  });

  it("records the initiator's name at the time of the Send", () => {
    const { state, now } = new EngineDriver();
    const actor = { ...state.initiator, fullName: 'New Name' };
    const planned = { ...state, plan: { steps: SIGNER_ROUTE, deadline: null } };
    const sent = startRound(planned, { actor, at: now }, [signer, observer]);
    expect(toDocumentRow(sent.state).initiatorName).toBe('New Name');
  });

  it('drops the readers of the earlier round on a resend', () => {
    const driver = createSentDocument([
      createSequentialStep(['coordinator', coordinator], ['signer', signer]),
    ]);
    driver.act('coordinator', 'return');
    driver.send(SIGNER_ROUTE);
    expect(getReaderIds(driver.state)).toEqual([INITIATOR_ID, 'signer', 'observer']);
  });
});

describe('acting', () => {
  it('needs a reason to decline', () => {
    expectRefusal(
      () => createSentDocument().act('signer', 'decline', { comment: null }),
      'reason_required',
    );
  });

  it('refuses a signature made for another document', () => {
    expectRefusal(
      () => createSentDocument().act('signer', 'sign', { documentId: 'other' }),
      'signature_invalid',
    );
  });

  it("refuses a signature from before the round's Send", () => {
    const driver = createSentDocument();
    expectRefusal(
      () => driver.act('signer', 'sign', { signedAt: driver.now - 1 }),
      'signature_time_invalid',
    );
  });

  it('makes a signed government document await filing', () => {
    const driver = new EngineDriver('government');
    driver.send(SIGNER_ROUTE);
    expect(driver.act('signer', 'sign').state.filingStatus).toBe('awaiting');
  });
});

describe('commenting', () => {
  const addComment = (driver, userId, page = null) =>
    driver.apply(userId, (state, command) => appendComment(state, command, { text: 'Note', page }));

  it('is refused for an observer', () => {
    expectRefusal(() => addComment(createSentDocument(), 'observer'), 'observer_read_only');
  });

  it('is refused on a page that the file does not have', () => {
    expectRefusal(() => addComment(createSentDocument(), 'signer', 4), 'page_out_of_range');
  });

  it('stays open on a declined document', () => {
    const driver = createSentDocument();
    driver.act('signer', 'decline');
    expect(addComment(driver, INITIATOR_ID, 3).records).toMatchObject([
      { record: { text: 'Note', page: 3 } },
    ]);
  });

  it('is closed on a completed document', () => {
    const driver = createSentDocument();
    driver.act('signer', 'sign');
    driver.apply(INITIATOR_ID, completeByInitiator);
    expectRefusal(() => addComment(driver, 'signer'), 'comments_closed');
  });
});

describe('sharing', () => {
  const shareWith = (driver, sharerId, userId) =>
    driver.apply(sharerId, (state, command) => addShare(state, command, createPerson(userId)));

  it('accepts 100 observers and refuses the next', () => {
    const driver = createSentDocument();
    for (let index = 0; index < 100; index++) shareWith(driver, 'signer', `user${index}`);
    expectRefusal(() => shareWith(driver, 'signer', 'user100'), 'observer_limit');
  });

  it("lets the initiator take back a signer's share", () => {
    const driver = createSentDocument();
    shareWith(driver, 'signer', 'guest');
    driver.apply(INITIATOR_ID, (state, command) => removeShare(state, command, 'guest'));
    expect(getReaderIds(driver.state)).not.toContain('guest');
  });

  it("does not let a signer take back the initiator's share", () => {
    const driver = createSentDocument();
    shareWith(driver, INITIATOR_ID, 'guest');
    expectRefusal(
      () => driver.apply('signer', (state, command) => removeShare(state, command, 'guest')),
      'sharer_required',
    );
  });
});

describe('nudging', () => {
  it('reaches the next holder on the same day', () => {
    const driver = createSentDocument([
      createSequentialStep(['coordinator', coordinator], ['signer', signer]),
    ]);
    driver.apply(INITIATOR_ID, nudgePending);
    driver.act('coordinator', 'approve');
    expect(driver.apply(INITIATOR_ID, nudgePending).notices).toMatchObject([{ userId: 'signer' }]);
  });

  it('leaves out an initiator who is pending too', () => {
    const driver = createSentDocument([
      createParallelStep(['signer', createPerson(INITIATOR_ID)], ['signer', signer]),
    ]);
    expect(driver.apply(INITIATOR_ID, nudgePending).notices).toMatchObject([{ userId: 'signer' }]);
  });

  it('is refused when only the initiator is pending', () => {
    const driver = createSentDocument([
      createSequentialStep(['signer', createPerson(INITIATOR_ID)]),
    ]);
    expectRefusal(() => driver.apply(INITIATOR_ID, nudgePending), 'nudge_no_recipient');
  });

  it('is refused within a day of the last nudge', () => {
    const driver = createSentDocument();
    driver.apply(INITIATOR_ID, nudgePending);
    driver.now += DAY_MS - 1;
    expectRefusal(() => driver.apply(INITIATOR_ID, nudgePending), 'nudge_too_soon');
  });

  it('notifies the pending user again after a day', () => {
    const driver = createSentDocument();
    driver.apply(INITIATOR_ID, nudgePending);
    driver.now += DAY_MS;
    expect(driver.apply(INITIATOR_ID, nudgePending).notices).toMatchObject([
      { type: 'nudged', userId: 'signer' },
    ]);
  });
});

describe('a list row', () => {
  it('is not overdue once nobody is pending', () => {
    const driver = createSentDocument(SIGNER_ROUTE, MINUTE_MS);
    driver.now += DAY_MS;
    expect(isOverdue(driver.state, driver.now)).toBe(true);
    expect(isOverdue(driver.act('signer', 'sign').state, driver.now)).toBe(false);
  });

  it('sorts by deadline, then drafts, then other pending documents, then finished ones', () => {
    const declined = createSentDocument(SIGNER_ROUTE, 1);
    declined.act('signer', 'decline');
    const drivers = [
      createSentDocument(SIGNER_ROUTE, MINUTE_MS),
      createSentDocument(SIGNER_ROUTE, DAY_MS),
      new EngineDriver(),
      createSentDocument(),
      declined,
    ];
    const keys = drivers.map(({ state }) => toDocumentRow(state).urgencyKey);
    expect(keys).toEqual([...new Set(keys)].sort((first, second) => first - second));
  });
});
