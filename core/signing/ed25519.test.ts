import { describe, expect, it } from 'vitest';

import { derivePublicKey, isValidPublicKey, signMessage, verifyMessage } from './ed25519';

/** RFC 8032, section 7.1, tests 1 to 3. */
const RFC_8032_VECTORS = [
  {
    secretKey: '9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60',
    publicKey: 'd75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a',
    message: '',
    signature:
      'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e065224901555fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
  },
  {
    secretKey: '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
    publicKey: '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
    message: '72',
    signature:
      '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
  },
  {
    secretKey: 'c5aa8df43f9f837bedb7442f31dcb7b166d38535076f094b85ce3a2e0b4458f7',
    publicKey: 'fc51cd8e6218a1a38da47ed00230f0580816ed13ba3303ac5deb911548908025',
    message: 'af82',
    signature:
      '6291d657deec24024827e69c3abe01a30ce548a284743a445e3680d7db5ac3ac18ff9b538d16f290ae67f760984dc6594a7c15e9716ed28dc027beceea1ec40a',
  },
];

function convertHexToBase64(hex: string): string {
  return Buffer.from(hex, 'hex').toString('base64');
}

describe.each(RFC_8032_VECTORS)('RFC 8032 vector %$', (vector) => {
  const secretKey = Buffer.from(vector.secretKey, 'hex');
  const message = Buffer.from(vector.message, 'hex');
  const publicKey = convertHexToBase64(vector.publicKey);
  const signature = convertHexToBase64(vector.signature);

  it('derives the public key', () => {
    expect(derivePublicKey(secretKey)).toBe(publicKey);
  });

  it('has a valid public key', () => {
    expect(isValidPublicKey(publicKey)).toBe(true);
  });

  it('produces the signature', () => {
    expect(signMessage(message, secretKey)).toBe(signature);
  });

  it('verifies', () => {
    expect(verifyMessage(message, signature, publicKey)).toBe(true);
  });

  it('does not verify for another message', () => {
    expect(verifyMessage(Uint8Array.of(...message, 0), signature, publicKey)).toBe(false);
  });

  it('does not verify with malformed base64', () => {
    expect(verifyMessage(message, signature.slice(4), publicKey)).toBe(false);
  });
});

describe('a degenerate key', () => {
  const identityPoint = '01'.padEnd(64, '0');

  it('does not verify the signature that fits every message', () => {
    const signature = convertHexToBase64(identityPoint.padEnd(128, '0'));
    expect(verifyMessage(Uint8Array.of(1), signature, convertHexToBase64(identityPoint))).toBe(
      false,
    );
  });

  it.each([
    ['the identity point', identityPoint],
    ['a point of order 4', '0'.repeat(64)],
    ['bytes that encode no point', '02'.padEnd(64, '0')],
  ])('is invalid as %s', (_name, hex) => {
    expect(isValidPublicKey(convertHexToBase64(hex))).toBe(false);
  });
});
