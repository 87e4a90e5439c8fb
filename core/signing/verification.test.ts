import { describe, expect, it } from 'vitest';

import { MAX_CLOCK_SKEW_MS, signDocument } from './documentSignature';
import { createRoundReport } from './roundReport';
import { type SignatureEvidence, verifySignature } from './verification';
import { createParallelStep } from '../../tests/support/routes';
import { EngineDriver } from '../../tests/unit/engine/engineDriver';
import { HOUR_MS } from '../durations';
import type { Signature } from '../schemas/signature';

/** Ada has signed, with a key registered in that instant and a clock that is off by `skewMs`. Ben has not. */
function createSignedDocument(skewMs = 0) {
  const driver = new EngineDriver();
  driver.send([createParallelStep(['signer', { userId: 'ada' }], ['signer', { userId: 'ben' }])]);
  driver.now += HOUR_MS;
  const { now } = driver;
  const signature = driver.act('ada', 'sign', { signedAt: now + skewMs }).records[0]
    .record as Signature;
  const { userId, publicKey, sha256 } = signature;
  const key = { userId, publicKey, createdAt: now, consentedAt: now, revokedAt: null };
  const events = driver.commits.flatMap((commit) => commit.events);
  const round = { round: 1, file: driver.state.sentFile, steps: driver.state.steps };
  return { now, signature, key, round, evidence: { fileSha256: sha256, keys: [key], events } };
}

function listFailedChecks(signature: Signature, evidence: SignatureEvidence): string[] {
  const { checks } = verifySignature(signature, evidence);
  return Object.entries(checks).flatMap(([name, hasPassed]) => (hasPassed ? [] : [name]));
}

describe('a signature that the server accepted', () => {
  it('is valid when the device clock puts it before its key was registered', () => {
    const { signature, evidence } = createSignedDocument(-MAX_CLOCK_SKEW_MS);
    expect(verifySignature(signature, evidence).isValid).toBe(true);
  });

  it('is valid when the device clock puts it after a revocation that followed it', () => {
    const { now, signature, key, evidence } = createSignedDocument(MAX_CLOCK_SKEW_MS);
    const keys = [{ ...key, revokedAt: now + 1 }];
    expect(verifySignature(signature, { ...evidence, keys }).isValid).toBe(true);
  });

  it('is valid when a concurrent revocation was timed first and committed second', () => {
    const { now, signature, key, evidence } = createSignedDocument();
    const keys = [{ ...key, revokedAt: now - 200 }];
    expect(verifySignature(signature, { ...evidence, keys }).isValid).toBe(true);
  });
});

describe('a signature is invalid', () => {
  const { now, signature, key, evidence } = createSignedDocument();
  const otherKeySignature = signDocument(signature, new Uint8Array(32).fill(9));

  it('for a changed file', () => {
    const fileSha256 = 'a'.repeat(64);
    expect(listFailedChecks(signature, { ...evidence, fileSha256 })).toEqual(['matchesFile']);
  });

  it('with a changed time', () => {
    expect(listFailedChecks({ ...signature, signedAt: now - 1 }, evidence)).toEqual([
      'isAuthentic',
    ]);
  });

  it('with a changed name', () => {
    expect(listFailedChecks({ ...signature, fullName: 'Ben' }, evidence)).toEqual(['isInAuditLog']);
  });

  it('with a changed position', () => {
    const altered = { ...signature, position: 'Director' };
    expect(listFailedChecks(altered, evidence)).toEqual(['isInAuditLog']);
  });

  it('with a swapped public key', () => {
    const altered = { ...signature, publicKey: otherKeySignature.publicKey };
    expect(listFailedChecks(altered, evidence)).toEqual(['isAuthentic', 'wasKeyActive']);
  });

  it('when it was made again with a key that also replaced the registered one', () => {
    const keys = [{ ...key, publicKey: otherKeySignature.publicKey }];
    const altered = { ...signature, ...otherKeySignature };
    expect(listFailedChecks(altered, { ...evidence, keys })).toEqual(['isInAuditLog']);
  });

  it.each([
    ['belongs to another person', { userId: 'ben' }],
    ['was registered later', { createdAt: now + HOUR_MS }],
    ['was revoked earlier', { createdAt: 0, revokedAt: now - HOUR_MS }],
  ])('when its key %s', (_name, changes) => {
    const keys = [{ ...key, ...changes }];
    expect(listFailedChecks(signature, { ...evidence, keys })).toEqual(['wasKeyActive']);
  });
});

describe('the report of a round', () => {
  const { now, signature, round, evidence } = createSignedDocument();
  const adaSignature = { userId: 'ada', fullName: signature.fullName, signedAt: now };

  function createReport(signatures: Signature[], events = evidence.events) {
    const verdicts = signatures.map((record) => verifySignature(record, evidence));
    return createRoundReport(round, { fileSha256: evidence.fileSha256, verdicts, events });
  }

  it('names the signers who have not signed', () => {
    expect(createReport([signature])).toMatchObject({
      unsignedSigners: [{ fullName: 'Name of ben' }],
      missingSignatures: [],
    });
  });

  it('shows a deleted signature', () => {
    expect(createReport([]).missingSignatures).toEqual([adaSignature]);
  });

  it('shows a signature that was deleted together with its event', () => {
    expect(createReport([], []).missingSignatures).toEqual([adaSignature]);
  });

  it('does not show an altered signature a second time as missing', () => {
    expect(createReport([{ ...signature, fullName: 'Ben' }]).missingSignatures).toEqual([]);
  });
});
