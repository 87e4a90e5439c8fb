import { expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { DAY_MS, MINUTE_MS } from '../../../core/durations';
import { completeByInitiator, recallRound } from '../../../core/engine/closing';
import { selectCurrentNotices } from '../../../core/engine/currentNotices';
import { applyScheduledTransitions } from '../../../core/engine/reminders';
import { addShare, removeShare } from '../../../core/engine/sharing';
import { createParallelStep, createSequentialStep } from '../../support/routes';

const ROUTE = [createSequentialStep(['signer', createPerson('signer')])];

function createSentDocument(steps = ROUTE): EngineDriver {
  const driver = new EngineDriver();
  driver.send(steps, { deadline: driver.now + 2 * DAY_MS });
  driver.now += MINUTE_MS;
  return driver;
}

/** What `userId` would be sent if none of their notices had gone out so far. */
function listCurrentTypes({ commits, state }: EngineDriver, userId: string): string[] {
  const notices = commits
    .flatMap((commit) => commit.notices)
    .filter((notice) => notice.userId === userId);
  const newestFirst = notices.reverse().map((notice) => ({ notice }));
  return selectCurrentNotices(newestFirst, [state]).map(({ notice }) => notice.type);
}

it('drops a request that its reader has met', () => {
  const driver = createSentDocument();
  driver.act('signer', 'sign');
  expect(listCurrentTypes(driver, 'signer')).toEqual([]);
});

it('keeps a request when another signer of the parallel step has signed', () => {
  const driver = createSentDocument([
    createParallelStep(['signer', createPerson('signer')], ['signer', createPerson('other')]),
  ]);
  driver.act('other', 'sign');
  expect(listCurrentTypes(driver, 'signer')).toEqual(['signature_required']);
});

it('keeps only the new request after a recall and another Send', () => {
  const driver = createSentDocument();
  driver.apply(INITIATOR_ID, (state, command) => recallRound(state, command, 'Wrong file.'));
  driver.now += MINUTE_MS;
  driver.send(ROUTE);
  expect(listCurrentTypes(driver, 'signer')).toEqual(['signature_required']);
});

it('keeps the latest of several missed reminders, after the request', () => {
  const driver = createSentDocument();
  for (let day = 1; day <= 4; day++) {
    driver.now += DAY_MS;
    driver.apply('system', applyScheduledTransitions);
  }
  expect(listCurrentTypes(driver, 'signer')).toEqual(['signature_required', 'overdue']);
});

it('replaces signed with completed', () => {
  const driver = createSentDocument();
  driver.act('signer', 'sign');
  driver.apply(INITIATOR_ID, completeByInitiator);
  expect(listCurrentTypes(driver, INITIATOR_ID)).toEqual(['completed']);
});

it('drops a share that has been taken back', () => {
  const driver = createSentDocument();
  driver.apply(INITIATOR_ID, (state, command) =>
    addShare(state, command, createPerson('observer')),
  );
  driver.apply(INITIATOR_ID, (state, command) => removeShare(state, command, 'observer'));
  expect(listCurrentTypes(driver, 'observer')).toEqual([]);
});
