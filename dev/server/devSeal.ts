import forge from 'node-forge';

import { DAY_MS } from '../../core/durations';
import type { SealCredentials } from '../../functions/src/server/parts';

const PASSWORD = 'development';
let credentials: SealCredentials | undefined;

function createSelfSignedCredentials(): SealCredentials {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const name = [{ name: 'commonName', value: 'Quillane development seal' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = publicKey;
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + 365 * DAY_MS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const pkcs12 = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, PASSWORD, {
    algorithm: 'aes256',
  });
  return { pkcs12: Buffer.from(forge.asn1.toDer(pkcs12).getBytes(), 'binary'), password: PASSWORD };
}

/** A self-signed seal, generated once per process. PDF readers show it as valid but untrusted. */
export function getDevSealCredentials(): SealCredentials {
  credentials ??= createSelfSignedCredentials();
  return credentials;
}
