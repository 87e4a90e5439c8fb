import { createHash, createPublicKey, verify } from 'node:crypto';

import { Point } from '@noble/ed25519';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { verifyMessage } from './ed25519';

const GROUP_ORDER = Point.CURVE().n;
const ORDER_8_POINT = Point.fromHex(
  '26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05',
);
const HONEST_SIGNER = {
  secret: 7n,
  nonce: 11n,
  keyTorsion: 0n,
  nonceTorsion: 0n,
  scalarOffset: 0n,
  message: Uint8Array.of(1),
};

function createPoint(scalar: bigint, torsion: bigint): Buffer {
  const point = Point.BASE.multiply(scalar, false).add(ORDER_8_POINT.multiply(torsion, false));
  const { x, y } = point.toAffine();
  return encodeLittleEndian(y | ((x & 1n) << 255n));
}

function encodeLittleEndian(value: bigint): Buffer {
  return Buffer.from(value.toString(16).padStart(64, '0'), 'hex').reverse();
}

/** Signs as a signer who chooses the small-order parts of the key and of R, and asks both verifiers. */
function collectVerdicts(signer: typeof HONEST_SIGNER) {
  const { secret, nonce, message } = signer;
  const publicKey = createPoint(secret, signer.keyTorsion);
  const encodedR = createPoint(nonce, signer.nonceTorsion);
  const digest = createHash('sha512').update(encodedR).update(publicKey).update(message).digest();
  const scalarS = (nonce + BigInt(`0x${digest.reverse().toString('hex')}`) * secret) % GROUP_ORDER;
  const signature = Buffer.concat([encodedR, encodeLittleEndian(scalarS + signer.scalarOffset)]);
  const jwk = { kty: 'OKP', crv: 'Ed25519', x: publicKey.toString('base64url') };
  return {
    ours: verifyMessage(message, signature.toString('base64'), publicKey.toString('base64')),
    // Node's crypto module is OpenSSL.
    openssl: verify(null, message, createPublicKey({ format: 'jwk', key: jwk }), signature),
  };
}

it.each([1n, 2n, 4n])('rejects an R with %s times a point of order 8 added', (nonceTorsion) => {
  expect(collectVerdicts({ ...HONEST_SIGNER, nonceTorsion })).toEqual({
    ours: false,
    openssl: false,
  });
});

it('accepts the identity as R, as OpenSSL does', () => {
  expect(collectVerdicts({ ...HONEST_SIGNER, nonce: 0n })).toEqual({ ours: true, openssl: true });
});

it("gives OpenSSL's verdict on honest and crafted signatures", () => {
  const scalar = fc.bigInt(1n, GROUP_ORDER - 1n);
  const torsion = fc.oneof(fc.constant(0n), fc.bigInt(1n, 7n));
  const signers = fc.record({
    secret: scalar,
    nonce: scalar,
    keyTorsion: torsion,
    nonceTorsion: torsion,
    scalarOffset: fc.constantFrom(0n, 0n, 0n, 1n, GROUP_ORDER),
    message: fc.uint8Array(),
  });

  const verdicts = fc.sample(signers, { seed: 8032, numRuns: 400 }).map(collectVerdicts);

  expect(verdicts.filter(({ ours, openssl }) => ours !== openssl)).toEqual([]);
  expect(new Set(verdicts.map(({ ours }) => ours))).toEqual(new Set([true, false]));
});
