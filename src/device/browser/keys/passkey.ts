// A passkey only supplies the secret that encrypts the signing key, through WebAuthn's PRF
// extension. No server verifies its assertions, so each challenge is generated here.
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { BRAND } from '../../../../core/brand';
import { decodeBase64, encodeBase64 } from '../../../../core/signing/ed25519';
import { DeviceError } from '../../DeviceError';

export interface Passkey {
  credentialId: string;
  prfOutput: BufferSource;
}

/** The input can be constant, because each credential has its own PRF. */
const EXTENSIONS = { prf: { eval: { first: utf8ToBytes('Quillane signing key') } } };
/** ES256, and RS256 for Windows Hello. */
const COSE_ALGORITHMS = [-7, -257];

function generateRandomId() {
  return crypto.getRandomValues(new Uint8Array(32));
}

/** Browsers report a cancellation, a timeout and a missing credential alike. */
function isNotAllowedError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotAllowedError';
}

/** Describes the browser. Whether the authenticator has a PRF is known only after `createPasskey`. */
export async function isPasskeySupported(): Promise<boolean> {
  if (!globalThis.PublicKeyCredential?.getClientCapabilities) return false;
  // A relying party must be a domain name.
  if (z.ipv4().safeParse(location.hostname).success) return false;
  const capabilities = await PublicKeyCredential.getClientCapabilities();
  // An absent capability means "unknown", not "unsupported" (WebAuthn Level 3, section 5.1.7).
  return (
    capabilities.userVerifyingPlatformAuthenticator === true &&
    capabilities['extension:prf'] !== false
  );
}

/** Asks for biometrics or the passcode. Resolves to undefined if the authenticator has no PRF. */
export async function evaluatePrf(credentialId: string): Promise<BufferSource | undefined> {
  try {
    const assertion = (await navigator.credentials.get({
      publicKey: {
        challenge: generateRandomId(),
        allowCredentials: [
          { type: 'public-key', id: decodeBase64(credentialId), transports: ['internal'] },
        ],
        userVerification: 'required',
        extensions: EXTENSIONS,
      },
    })) as PublicKeyCredential;
    return assertion.getClientExtensionResults().prf?.results?.first;
  } catch (cause) {
    throw new DeviceError('signing.errors.ownerUnconfirmed', { cause });
  }
}

async function createCredential(userName: string): Promise<PublicKeyCredential | null> {
  try {
    return (await navigator.credentials.create({
      publicKey: {
        challenge: generateRandomId(),
        rp: { name: BRAND.name },
        // A repeated id would overwrite a synced passkey, which another device's key depends on.
        user: { id: generateRandomId(), name: userName, displayName: userName },
        pubKeyCredParams: COSE_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'preferred',
          userVerification: 'required',
        },
        extensions: EXTENSIONS,
      },
    })) as PublicKeyCredential;
  } catch (cause) {
    if (isNotAllowedError(cause))
      throw new DeviceError('signing.errors.ownerUnconfirmed', { cause });
    // Some authenticators fail the whole request when they do not support the extension.
    return null;
  }
}

/** Asks for biometrics or the passcode. Resolves to null if the authenticator has no PRF. */
export async function createPasskey(userName: string): Promise<Passkey | null> {
  const credential = await createCredential(userName);
  const prf = credential?.getClientExtensionResults().prf;
  if (!credential || !prf?.enabled) return null;
  const credentialId = encodeBase64(new Uint8Array(credential.rawId));
  // Some authenticators evaluate the PRF only in an assertion.
  const prfOutput = prf.results?.first ?? (await evaluatePrf(credentialId));
  return prfOutput ? { credentialId, prfOutput } : null;
}
