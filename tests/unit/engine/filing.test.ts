import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { appendFiling, appendFilingOutcome } from '../../../core/engine/filing';
import type { FilingOutcome } from '../../../core/schemas/filing';
import { createSequentialStep } from '../../support/routes';

/** It is created at 2027-01-01T00:00Z, which is 31 December west of Greenwich. */
function createSignedDocument(): EngineDriver {
  const driver = new EngineDriver('government');
  driver.send([
    createSequentialStep(
      ['signer', createPerson('signer')],
      ['observer', createPerson('observer')],
    ),
  ]);
  driver.act('signer', 'sign');
  return driver;
}

function recordFiling(driver: EngineDriver, filedOn = '2027-01-01') {
  const entry = { authority: 'Tax office', referenceNumber: 'A-17', filedOn, receipt: null };
  return driver.apply(INITIATOR_ID, (state, command) => appendFiling(state, command, entry));
}

function recordOutcome(
  driver: EngineDriver,
  outcome: FilingOutcome['outcome'],
  isCorrection = false,
) {
  const entry = { outcome, reason: 'No annex', isCorrection, receipt: null };
  return driver.apply('signer', (state, command) => appendFilingOutcome(state, command, entry));
}

function createFiledDocument(): EngineDriver {
  const driver = createSignedDocument();
  recordFiling(driver);
  return driver;
}

describe('the date of a filing', () => {
  it('is refused if it ended before the document was created', () => {
    expect(() => recordFiling(createSignedDocument(), '2026-12-30')).toThrow(
      expect.objectContaining({ code: 'filing_date_too_early' }),
    );
  });

  it('can be the date of creation in a western time zone', () => {
    expect(recordFiling(createSignedDocument(), '2026-12-31').state.filingStatus).toBe('filed');
  });
});

describe('the outcome of a filing', () => {
  it('notifies the other contributors of a rejection, with its reason', () => {
    expect(recordOutcome(createFiledDocument(), 'rejected').notices).toMatchObject([
      { type: 'filing_rejected', userId: INITIATOR_ID, detail: 'No annex' },
    ]);
  });

  it('is replaced by a correcting entry', () => {
    const driver = createFiledDocument();
    recordOutcome(driver, 'accepted');

    expect(recordOutcome(driver, 'rejected', true)).toMatchObject({
      state: { filingStatus: 'rejected' },
      records: [{ record: { outcome: 'rejected', isCorrection: true } }],
    });
  });

  it('is not replaced by a second outcome that is no correction', () => {
    const driver = createFiledDocument();
    recordOutcome(driver, 'accepted');

    expect(() => recordOutcome(driver, 'rejected')).toThrow(
      expect.objectContaining({ code: 'filing_not_allowed' }),
    );
  });
});
