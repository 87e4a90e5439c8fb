import { describe, expect, it } from 'vitest';

import { createPerson, EngineDriver, INITIATOR_ID } from './engineDriver';
import { verifyAuditChain } from '../../../core/audit/verifyChain';
import { DAY_MS } from '../../../core/durations';
import { applyAbsences, previewAbsences } from '../../../core/engine/absences';
import { selectCurrentNotices } from '../../../core/engine/currentNotices';
import { delegateOwnTurns, takeBackOwnTurns } from '../../../core/engine/delegation';
import { detachRemovedMember } from '../../../core/engine/memberChanges';
import { findDenialCode } from '../../../core/engine/permissions';
import { getPendingIds, getReaderIds } from '../../../core/engine/selectors';
import { changeConfidentiality } from '../../../core/engine/sharing';
import { createTransition } from '../../../core/engine/transition';
import { verifySignature } from '../../../core/signing/verification';
import { createParallelStep, createSequentialStep } from '../../support/routes';

const [ann, bob, dee, otto] = ['ann', 'bob', 'dee', 'otto'].map(createPerson);
const STEPS = [createParallelStep(['signer', ann], ['signer', bob], ['observer', otto])];
const { now: START } = new EngineDriver();

function createAbsentee(person, deputy, startedAt = START) {
  return { ...person, absence: { deputyId: deputy.userId, startedAt, until: START + DAY_MS } };
}

function createSentDocument(colleagues = [], steps = STEPS) {
  const driver = new EngineDriver();
  driver.send(steps, { colleagues });
  return driver;
}

function delegate(driver: EngineDriver, delegator, colleague) {
  return driver.apply(delegator.userId, (state, command) =>
    delegateOwnTurns(state, command, colleague),
  );
}

function applyAbsence(driver: EngineDriver, member, deputies = [dee, otto]) {
  return driver.apply('system', (state, command) =>
    applyAbsences(createTransition(state), command, [member], deputies),
  );
}

function makeConfidential(driver: EngineDriver) {
  return driver.apply(INITIATOR_ID, (state, command) =>
    changeConfidentiality(state, command, true),
  );
}

const listNotices = ({ notices }) => notices.map(({ type, userId }) => `${type} to ${userId}`);

describe('passing a turn', () => {
  it.each([
    ['the initiator', createPerson(INITIATOR_ID), 'delegate_on_route'],
    ['another signer', bob, 'delegate_on_route'],
    ['oneself', ann, 'delegate_on_route'],
    ['a guest', createPerson('guest'), 'guest_not_allowed'],
    ['an invited person', { ...dee, status: 'invited' }, 'not_a_member'],
    ['someone who is away', createAbsentee(dee, otto), 'delegate_away'],
  ])('to %s is refused', (_, colleague, code) => {
    expect(() => delegate(createSentDocument(), ann, colleague)).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it('asks the delegate to act, and says for whom', () => {
    expect(delegate(createSentDocument(), ann, dee).notices).toMatchObject([
      { type: 'signature_required', userId: 'dee', recipientOnBehalfOf: ann },
    ]);
  });

  it.each(['share', 'delegate'] as const)('does not let the delegate %s', (operation) => {
    const { state } = delegate(createSentDocument(), ann, dee);
    expect(findDenialCode(state, 'dee', operation)).toBe('delegate_restricted');
  });

  it('gives the delegate access only until it is taken back', () => {
    const driver = createSentDocument();
    expect(getReaderIds(delegate(driver, ann, dee).state)).toEqual(
      expect.arrayContaining(['ann', 'dee']),
    );
    expect(getReaderIds(driver.apply('ann', takeBackOwnTurns).state)).not.toContain('dee');
  });

  it('is refused on a confidential document', () => {
    const { state } = makeConfidential(createSentDocument());
    expect(findDenialCode(state, 'ann', 'delegate')).toBe('delegation_confidential');
  });

  it('ends when the document becomes confidential', () => {
    const driver = createSentDocument();
    delegate(driver, ann, dee);
    expect(getReaderIds(makeConfidential(driver).state)).not.toContain('dee');
  });
});

describe("a delegate's signature", () => {
  const driver = createSentDocument();
  delegate(driver, ann, dee);
  const [{ record: signature }] = driver.act('dee', 'sign').records;
  const events = driver.commits.flatMap((commit) => commit.events);

  it('is in the audit log only with the delegator that the log names', () => {
    const isInAuditLog = (onBehalfOf) =>
      verifySignature({ ...signature, onBehalfOf }, { fileSha256: '', keys: [], events }).checks
        .isInAuditLog;
    expect([ann, bob, undefined].map(isInAuditLog)).toEqual([true, false, false]);
  });

  it.each([bob, undefined])('breaks the chain if its event names %j instead', (onBehalfOf) => {
    const altered = events.with(-1, { ...events.at(-1), onBehalfOf });
    expect(verifyAuditChain(altered, driver.state.auditHead).isIntact).toBe(false);
  });
});

describe('a Send to someone who is away', () => {
  it('asks only their deputy', () => {
    const notices = listNotices(createSentDocument([createAbsentee(ann, dee), dee]).commits.at(-1));
    expect(notices.sort()).toEqual([
      'shared to otto',
      'signature_required to bob',
      'signature_required to dee',
    ]);
  });

  it.each([
    ['is away too', [createAbsentee(ann, dee), createAbsentee(dee, otto)]],
    ['has left', [createAbsentee(ann, dee)]],
    ['is on the route', [createAbsentee(ann, bob)]],
  ])('leaves the turn and tells the initiator if the deputy %s', (_, colleagues) => {
    const driver = createSentDocument(colleagues);
    expect(getPendingIds(driver.state)).toEqual(['ann', 'bob']);
    expect(listNotices(driver.commits.at(-1))).toContain('deputy_unavailable to initiator');
  });

  it('tells the initiator of each person whose turn stays', () => {
    const driver = createSentDocument([createAbsentee(ann, dee), createAbsentee(bob, dee)]);
    const queued = driver.commits
      .at(-1)
      .notices.filter(({ userId }) => userId === INITIATOR_ID)
      .map((notice) => ({ notice }));

    const sent = selectCurrentNotices(queued, [driver.state]);

    expect(sent.map(({ notice }) => notice.actorId)).toEqual(['ann', 'bob']);
  });

  it('gives a shared deputy only one of two turns, as the preview says', () => {
    const colleagues = [createAbsentee(ann, dee), createAbsentee(bob, dee), dee];
    const preview = previewAbsences(STEPS, colleagues, {
      initiatorId: INITIATOR_ID,
      isConfidential: false,
      now: START,
    });
    expect(getPendingIds(createSentDocument(colleagues).state)).toEqual(['dee', 'bob']);
    expect(preview.map(({ deputy }) => deputy)).toEqual([dee, null]);
  });

  it('gives the deputy no confidential document', () => {
    const driver = new EngineDriver();
    makeConfidential(driver);
    driver.send(STEPS, { colleagues: [createAbsentee(ann, dee), dee] });
    expect(getReaderIds(driver.state)).not.toContain('dee');
  });

  it('asks the deputy for a later turn when it comes', () => {
    const steps = [createSequentialStep(['coordinator', bob], ['signer', ann])];
    const driver = createSentDocument([createAbsentee(ann, dee), dee], steps);
    expect(listNotices(driver.act('bob', 'approve'))).toEqual(['signature_required to dee']);
  });
});

describe('an absence', () => {
  const absentAnn = createAbsentee(ann, dee);
  const createDelegatedDocument = () => createSentDocument([absentAnn, dee]);

  it('gives the turn back at its end', () => {
    const driver = createDelegatedDocument();
    driver.now += DAY_MS;
    expect(listNotices(applyAbsence(driver, absentAnn))).toEqual([
      'delegation_ended to dee',
      'signature_required to ann',
    ]);
  });

  it('leaves a turn that was passed by hand, at its start and at its end', () => {
    const driver = createSentDocument();
    delegate(driver, ann, otto);
    applyAbsence(driver, absentAnn);
    expect(getPendingIds(applyAbsence(driver, ann).state)).toEqual(['otto', 'bob']);
  });

  it('does not pass a turn again that was taken back', () => {
    const driver = createDelegatedDocument();
    driver.apply('ann', takeBackOwnTurns);
    expect(applyAbsence(driver, absentAnn).events).toEqual([]);
  });

  it('moves the turn to a new deputy', () => {
    const commit = applyAbsence(createDelegatedDocument(), createAbsentee(ann, otto, START + 1));
    expect(listNotices(commit)).toEqual(['delegation_ended to dee', 'signature_required to otto']);
  });

  it.each([
    ['goes away too', (driver) => applyAbsence(driver, createAbsentee(dee, otto))],
    [
      'is removed',
      (driver) =>
        driver.apply('system', (state, command) => detachRemovedMember(state, command, 'dee')),
    ],
  ])('gets the turn back, and tells the initiator, if its deputy %s', (_, changeDeputy) => {
    const commit = changeDeputy(createDelegatedDocument());
    expect(getPendingIds(commit.state)).toEqual(['ann', 'bob']);
    expect(listNotices(commit)).toContain('deputy_unavailable to initiator');
  });
});
