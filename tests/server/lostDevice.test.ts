import { FieldValue } from 'firebase-admin/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { derivePublicKey, getSigningKeyId } from '../../core/signing/ed25519';
import { postCallable } from '../../dev/client/postCallable';
import { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createUser } from '../support/team';

let server: IsolatedServer;
/** Two sessions of one user. The phone holds `publicKey`. */
let phone: UserClient;
let laptop: UserClient;
let publicKey: string;

beforeAll(async () => {
  server = await startIsolatedServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  laptop = await createUser('Ada Byron', server);
  phone = await signInAgain();
  publicKey = derivePublicKey(phone.secretKey);
  await phone.registerKey();
  await phone.call('registerDevice', { pushToken: { token: 'phone', platform: 'ios' } });
  await laptop.call('registerDevice', { pushToken: { token: 'laptop', platform: 'web' } });
});

function signInAgain(): Promise<UserClient> {
  return UserClient.signIn(server, laptop.profile);
}

async function isSignedIn(client: UserClient): Promise<boolean> {
  try {
    await client.call('getPersonalDataUrl', {});
    return true;
  } catch (error) {
    if (error.code === 'unauthenticated') return false;
    throw error;
  }
}

async function listPushTokens(): Promise<string[]> {
  const { docs } = await server.db
    .collection('pushTokens')
    .where('userId', '==', phone.userId)
    .get();
  return docs.map((snapshot) => snapshot.get('token')).sort();
}

describe("revoking another device's key", () => {
  it('signs out that device alone', async () => {
    const tablet = await signInAgain();
    await laptop.call('revokeKey', { publicKey });
    expect(await Promise.all([phone, laptop, tablet].map(isSignedIn))).toEqual([false, true, true]);
  });

  it("voids that device's file URLs", async () => {
    const { url } = await phone.call('getPersonalDataUrl', {});
    await laptop.call('revokeKey', { publicKey });
    expect((await fetch(url)).status).toBe(401);
  });

  it("deletes that device's push token", async () => {
    await laptop.call('revokeKey', { publicKey });
    expect(await listPushTokens()).toEqual(['laptop']);
  });

  it('ends a session that the device began after it created the key', async () => {
    const laterSession = await signInAgain();
    await laterSession.call('registerDevice', { publicKey });
    await laptop.call('revokeKey', { publicKey });
    expect(await isSignedIn(laterSession)).toBe(false);
  });

  it('signs the device out although an older session has claimed its key', async () => {
    await laptop.call('registerDevice', { publicKey });
    await laptop.call('revokeKey', { publicKey });
    expect(await isSignedIn(phone)).toBe(false);
  });

  it("signs out every device if the key's session is unknown", async () => {
    const keyPath = `signingKeys/${getSigningKeyId(phone.userId, publicKey)}`;
    await server.db.doc(keyPath).update({ signedInAt: FieldValue.delete() });
    await laptop.call('revokeKey', { publicKey });
    expect(await Promise.all([phone, laptop].map(isSignedIn))).toEqual([false, false]);
  });

  it('lets the device sign in again', async () => {
    await laptop.call('revokeKey', { publicKey });
    expect(await isSignedIn(await signInAgain())).toBe(true);
  });
});

it('a device that revokes its own key stays signed in', async () => {
  await phone.call('revokeKey', { publicKey });
  expect(await isSignedIn(phone)).toBe(true);
});

it('registering a key revokes the one that it replaces', async () => {
  const newKey = { publicKey: derivePublicKey(laptop.secretKey), deviceName: 'Phone' };
  await phone.call('registerKey', { ...newKey, replacedPublicKey: publicKey });
  const replacedKey = await server.db
    .doc(`signingKeys/${getSigningKeyId(phone.userId, publicKey)}`)
    .get();
  expect(replacedKey.get('revokedAt')).toBeTypeOf('number');
});

describe('deletePushToken without a session', () => {
  const deletePushToken = (token: string) =>
    postCallable(`${server.functionsUrl}/api/deletePushToken`, { userId: phone.userId, token });

  it('deletes the token that it names', async () => {
    await deletePushToken('phone');
    expect(await listPushTokens()).toEqual(['laptop']);
  });

  it('deletes nothing for an unknown token', async () => {
    await deletePushToken('tablet');
    expect(await listPushTokens()).toEqual(['laptop', 'phone']);
  });
});
