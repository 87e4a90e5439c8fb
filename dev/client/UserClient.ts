import { randomBytes, randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { fetchFileUrl, postCallable, putPdf } from './postCallable';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import type { DocumentState } from '../../core/schemas/document';
import type { RouteAction } from '../../core/schemas/route';
import { signDocument } from '../../core/signing/documentSignature';
import { derivePublicKey } from '../../core/signing/ed25519';
import type { DevProfile } from '../server/createDevFunctions';
import { getAdminDb } from '../stack/adminApp';
import { getStackAddresses } from '../stack/environment';

/** A running server, with direct access to its database for inspection. */
export interface ServerHandle {
  functionsUrl: string;
  db: Firestore;
  clock: { now(): number };
}

export function getStackServer(): ServerHandle {
  return { functionsUrl: getStackAddresses().functionsUrl, db: getAdminDb(), clock: Date };
}

async function exchangeCustomToken(token: string): Promise<string> {
  const url = `${getStackAddresses().authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;
  const body = JSON.stringify({ token, returnSecureToken: true });
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  return ((await response.json()) as { idToken: string }).idToken;
}

/** One signed-in user who drives the server through its real calls, for demo data, tests and benchmarks. */
export class UserClient {
  readonly secretKey = randomBytes(32);
  private keyRegistration: Promise<void> | undefined;

  constructor(
    readonly server: ServerHandle,
    readonly profile: DevProfile,
    readonly userId: string,
    readonly customToken: string,
    readonly idToken: string,
  ) {}

  static async signIn(server: ServerHandle, profile: DevProfile): Promise<UserClient> {
    const { token, userId } = await postCallable<{ token: string; userId: string }>(
      `${server.functionsUrl}/devSignIn`,
      profile,
    );
    return new UserClient(server, profile, userId, token, await exchangeCustomToken(token));
  }

  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name> & { requestId?: string },
  ): Promise<CallOutput<Name>> {
    return postCallable(
      `${this.server.functionsUrl}/api/${name}`,
      { requestId: randomUUID(), ...input },
      this.idToken,
    );
  }

  async uploadFile(documentId: string, bytes: Uint8Array, fileName = 'document.pdf') {
    const { url } = await this.call('getUploadUrl', { documentId, fileName });
    return putPdf(url, bytes);
  }

  async downloadFile(documentId: string, round?: number): Promise<Buffer> {
    const { url } = await this.call('getFileUrl', { documentId, round });
    return Buffer.from(await (await fetchFileUrl(url)).arrayBuffer());
  }

  async addMember(workspaceId: string, member: UserClient): Promise<void> {
    await this.call('inviteMember', { workspaceId, email: member.profile.email, role: 'member' });
    await member.call('answerInvitation', { workspaceId, accept: true });
  }

  /** Leaves the invitation open, as it is until a guest follows their link. */
  inviteGuest(workspaceId: string, email: string): Promise<void> {
    return this.call('inviteMember', { workspaceId, email, role: 'member', isGuest: true });
  }

  async addGuest(workspaceId: string, guest: UserClient): Promise<void> {
    await this.inviteGuest(workspaceId, guest.profile.email);
    await guest.call('answerInvitation', { workspaceId, accept: true });
  }

  registerKey(): Promise<void> {
    this.keyRegistration ??= this.call('registerKey', {
      publicKey: derivePublicKey(this.secretKey),
      deviceName: 'Office computer',
    });
    return this.keyRegistration;
  }

  /** The input of `act` for the document's current round, signed when `action` is `sign`. */
  async prepareAction(
    documentId: string,
    action: RouteAction,
    comment?: string,
  ): Promise<CallInput<'act'>> {
    const { round, sentFile } = await readDocumentState(this.server, documentId);
    if (!sentFile) throw new Error(`Document ${documentId} has not been sent`);
    const input = { documentId, round, sha256: sentFile.sha256, action, comment };
    if (action !== 'sign') return input;

    await this.registerKey();
    return {
      ...input,
      signature: signDocument({ ...input, signedAt: this.server.clock.now() }, this.secretKey),
    };
  }

  async act(documentId: string, action: RouteAction, comment?: string): Promise<void> {
    await this.call('act', await this.prepareAction(documentId, action, comment));
  }
}

export async function readDocumentState(
  { db }: ServerHandle,
  documentId: string,
): Promise<DocumentState> {
  return (await db.collection('documentStates').doc(documentId).get()).data() as DocumentState;
}
