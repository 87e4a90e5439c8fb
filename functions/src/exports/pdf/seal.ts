import { P12Signer, type PDF } from '@libpdf/core';

import { assertSealValid } from './sealValidity';
import { BRAND } from '../../../../core/brand';
import type { SealCredentials } from '../../server/parts';

export type SealPdf = (pdf: PDF) => Promise<Uint8Array>;

/**
 * Returns the function that saves a PDF under a PAdES B-B seal. Nothing is fetched: that level needs no
 * time stamp or revocation data, and the certificate chain comes from `pkcs12` alone.
 */
export async function createSealer(
  { pkcs12, password }: SealCredentials,
  sealedAt: number,
): Promise<SealPdf> {
  const signer = await P12Signer.create(new Uint8Array(pkcs12), password, { buildChain: false });
  assertSealValid(signer.certificate, sealedAt);
  return async (pdf) => {
    const { bytes } = await pdf.sign({
      signer,
      level: 'B-B',
      signingTime: new Date(sealedAt),
      // Without a name of its own, the seal would take an empty signature field of the original.
      fieldName: `${BRAND.name} seal ${sealedAt}`,
    });
    return bytes;
  };
}
