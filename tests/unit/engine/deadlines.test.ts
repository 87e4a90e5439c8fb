import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { DAY_MS } from '../../../core/durations';
import { applyScheduledTransitions, setDeadline } from '../../../core/engine/reminders';
import { createSequentialStep } from '../../support/routes';

const STEPS = [
  createSequentialStep(['coordinator', createPerson('cora')], ['signer', createPerson('sam')]),
];

function createSentDocument(deadlineInDays: number | null = null) {
  const driver = new EngineDriver();
  driver.send(STEPS, { deadline: deadlineInDays && driver.now + deadlineInDays * DAY_MS });
  return driver;
}

function changeDeadline(driver: EngineDriver, deadlineInDays: number | null) {
  const deadline = deadlineInDays === null ? null : driver.now + deadlineInDays * DAY_MS;
  return driver.apply(INITIATOR_ID, (state, command) => setDeadline(state, command, deadline));
}

/** Runs the schedule once a day. */
function listReminders(driver: EngineDriver, dayCount: number): string[] {
  return Array.from({ length: dayCount }).flatMap((_, index) => {
    driver.now += DAY_MS;
    const { notices } = driver.apply('system', applyScheduledTransitions);
    return notices.map(({ type, userId }) => `day ${index + 1}: ${type} to ${userId}`);
  });
}

describe('with no deadline', () => {
  it('the holder is reminded after three days, and then weekly', () => {
    expect(listReminders(createSentDocument(), 18)).toEqual([
      'day 3: still_waiting to cora',
      'day 10: still_waiting to cora',
      'day 17: still_waiting to cora',
    ]);
  });

  it('each holder gets their own three days', () => {
    const driver = createSentDocument();
    listReminders(driver, 4);
    driver.act('cora', 'approve');
    expect(listReminders(driver, 9)).toEqual(['day 3: still_waiting to sam']);
  });
});

describe('a change of the deadline', () => {
  it('keeps the approvals', () => {
    const driver = createSentDocument(2);
    const { steps } = driver.act('cora', 'approve').state;
    expect(changeDeadline(driver, 5).state.steps).toEqual(steps);
  });

  it('moves the reminders', () => {
    const driver = createSentDocument(2);
    changeDeadline(driver, 5);
    expect(listReminders(driver, 4)).toEqual(['day 4: deadline_soon to cora']);
  });

  it('to none starts the reminders of a document without one', () => {
    const driver = createSentDocument(2);
    changeDeadline(driver, null);
    expect(listReminders(driver, 4)).toEqual(['day 3: still_waiting to cora']);
  });

  it('to the past is refused', () => {
    expect(() => changeDeadline(createSentDocument(), -1)).toThrow(
      expect.objectContaining({ code: 'deadline_in_past' }),
    );
  });
});
