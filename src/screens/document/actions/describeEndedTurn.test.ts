import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { describeEndedTurn, type Turn } from './describeEndedTurn';
import { completeByInitiator, recallRound } from '../../../../core/engine/closing';
import { createParallelStep, createSequentialStep } from '../../../../tests/support/routes';
import { EngineDriver, INITIATOR_ID } from '../../../../tests/unit/engine/engineDriver';
import { en } from '../../../locales/en';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

const STEPS = [
  createParallelStep(['signer', { userId: 'sam' }], ['signer', { userId: 'tess' }]),
  createSequentialStep(['coordinator', { userId: 'cora' }]),
];
const SIGNER_TURN: Turn = { userId: 'sam', round: 1, role: 'signer' };

function createSentDocument(): EngineDriver {
  const driver = new EngineDriver();
  driver.send(STEPS);
  return driver;
}

function recallDocument(driver: EngineDriver) {
  return driver.apply(INITIATOR_ID, (state, command) => recallRound(state, command, 'Wrong price'));
}

describe('describeEndedTurn', () => {
  it('is null after another signer of the step has signed', () => {
    const { state } = createSentDocument().act('tess', 'sign');
    expect(describeEndedTurn(t, state, SIGNER_TURN)).toBeNull();
  });

  it('names who recalled the document, and why', () => {
    const { state } = recallDocument(createSentDocument());
    expect(describeEndedTurn(t, state, SIGNER_TURN)).toEqual({
      title: 'Recalled by Name of initiator',
      message: 'Wrong price',
    });
  });

  it('names who declined the document, and why', () => {
    const { state } = createSentDocument().act('tess', 'decline', { comment: 'Too late' });
    expect(describeEndedTurn(t, state, SIGNER_TURN)).toEqual({
      title: 'Declined by Name of tess',
      message: 'Too late',
    });
  });

  it('tells a signer that they have already signed', () => {
    const { state } = createSentDocument().act('sam', 'sign');
    expect(describeEndedTurn(t, state, SIGNER_TURN)?.title).toBe('You have already signed it');
  });

  it('reports a resend although the signer is pending again', () => {
    const driver = createSentDocument();
    recallDocument(driver);
    const { state } = driver.send(STEPS);
    expect(describeEndedTurn(t, state, SIGNER_TURN)?.title).toBe('Sent again by Name of initiator');
  });

  it('tells a skipped coordinator who completed the document', () => {
    const driver = createSentDocument();
    driver.act('sam', 'sign');
    driver.act('tess', 'sign');
    const { state } = driver.apply(INITIATOR_ID, completeByInitiator);
    const turn: Turn = { userId: 'cora', round: 1, role: 'coordinator' };
    expect(describeEndedTurn(t, state, turn)?.title).toBe('Completed by Name of initiator');
  });
});
