import forge from 'node-forge';

import type { SealCredentials } from '../../functions/src/server/parts';

/** Covers every time to which a test or the demo sets the server's clock. */
export const DEV_SEAL_VALIDITY = { notBefore: new Date(0), notAfter: new Date('2200-01-01') };
const PASSWORD = 'development';
let credentials: SealCredentials | undefined;

function createSelfSignedCredentials(): SealCredentials {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const name = [{ name: 'commonName', value: 'Quillane development seal' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = publicKey;
  certificate.serialNumber = '01';
  certificate.validity = DEV_SEAL_VALIDITY;
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const pkcs12 = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, PASSWORD, {
    algorithm: 'aes256',
    // The password is public, so stretching it would only slow each export.
    count: 1,
  });
  return { pkcs12: Buffer.from(forge.asn1.toDer(pkcs12).getBytes(), 'binary'), password: PASSWORD };
}

/** A self-signed seal, generated once per process. PDF readers show it as valid but untrusted. */
export function getDevSealCredentials(): SealCredentials {
  credentials ??= createSelfSignedCredentials();
  return credentials;
}
