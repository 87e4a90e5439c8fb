import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { describeProgress } from './describeProgress';
import { recallRound } from '../../../../core/engine/closing';
import { createSequentialStep } from '../../../../tests/support/routes';
import { EngineDriver, INITIATOR_ID } from '../../../../tests/unit/engine/engineDriver';
import { en } from '../../../locales/en';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

function createSentDocument(): EngineDriver {
  const driver = new EngineDriver();
  driver.send([createSequentialStep(['signer', { userId: 'sam' }])]);
  return driver;
}

describe('describeProgress', () => {
  it.each([
    ['sam', 'Your turn to sign'],
    [INITIATOR_ID, 'With Name of sam'],
  ])('tells %s who is pending', (userId, expected) => {
    expect(describeProgress(t, createSentDocument().state, userId)).toBe(expected);
  });

  it('names the signers of a document that waits for its automatic completion', () => {
    const { state } = createSentDocument().act('sam', 'sign');
    expect(describeProgress(t, state, INITIATOR_ID)).toBe('Signed by Name of sam');
  });

  it('tells a recall from a return', () => {
    const { state } = createSentDocument().apply(INITIATOR_ID, (sent, command) =>
      recallRound(sent, command, 'Wrong price'),
    );
    expect(describeProgress(t, state, 'sam')).toBe('Recalled by Name of initiator');
  });
});
