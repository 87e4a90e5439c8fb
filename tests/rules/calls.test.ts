import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  type AccessFixture,
  createAccessFixture,
  listAllowedCallers,
  setAllConfidential,
} from './accessFixture';
import { CALL_ACCESS } from './accessTable/calls';
import { contracts } from '../../core/contracts';
import { AppError } from '../../core/errors';
import { postCallable } from '../../dev/client/postCallable';
import { getStackAddresses } from '../../dev/stack/environment';
import { executeCall } from '../../functions/src/server/executeCall';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';

let fixture: AccessFixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});
afterAll(() => fixture.server.close());

const COMMIT_REACHED = new Error('The call reached its commit');

/** Runs a call up to its commit and discards the writes, so that every caller meets the same data. */
async function findRefusalCode(
  caller: string,
  name: string,
  input: object,
): Promise<string | null> {
  const { parts } = fixture.server;
  const createFailingBatch = () =>
    Object.assign(parts.db.batch(), { commit: () => Promise.reject(COMMIT_REACHED) });
  const db = Object.create(parts.db, { batch: { value: createFailingBatch } });
  const auth = Object.create(parts.auth, { revokeRefreshTokens: { value: async () => undefined } });
  const claims = fixture.claimsByCaller[caller];
  const token = claims && { ...claims, uid: claims.sub };
  try {
    await executeCall(
      { ...parts, db, auth },
      { name, token, data: { requestId: randomUUID(), ...input }, source: caller },
    );
    return null;
  } catch (error) {
    if (error === COMMIT_REACHED) return null;
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

it('the access table has a row for every call', () => {
  expect(Object.keys(CALL_ACCESS).sort()).toEqual(Object.keys(contracts).sort());
});

describe.each(Object.entries(CALL_ACCESS))('%s', (name, [callers, createInput]) => {
  it('admits exactly the callers of its row', async () => {
    const allowedCallers = await listAllowedCallers(
      fixture,
      async (caller) => (await findRefusalCode(caller, name, createInput(fixture))) === null,
    );
    expect(allowedCallers).toEqual(new Set(callers));
  });

  describe.each(Object.keys(contracts[name].input.shape))('parameter %s', (field) => {
    it.each([
      ['the wrong type', { unexpected: true }],
      ['an oversize value', 'x'.repeat(5000)],
    ])('refuses %s', async (_, value) => {
      expect(
        await findRefusalCode('initiator', name, { ...createInput(fixture), [field]: value }),
      ).toBe('invalid_input');
    });
  });
});

const DOCUMENT_CALLS = Object.entries(CALL_ACCESS).filter(([name]) =>
  ['documentId', 'filingId'].some((field) => field in contracts[name].input.shape),
);

describe.each(['waitingGuest', 'formerMemberGuest', 'invitedGuest'])(
  'a document that has not reached %s',
  (caller) => {
    it.each(DOCUMENT_CALLS)('is not found by %s', async (name, [, createInput]) => {
      expect(await findRefusalCode(caller, name, createInput(fixture))).toBe('not_found');
    });
  },
);

describe.each(['member', 'admin'])('a confidential document that %s may not open', (caller) => {
  beforeAll(() => setAllConfidential(fixture, true));
  afterAll(() => setAllConfidential(fixture, false));

  it.each(DOCUMENT_CALLS)('is not found by %s', async (name, [, createInput]) => {
    expect(await findRefusalCode(caller, name, createInput(fixture))).toBe('not_found');
  });
});

describe('a member of two workspaces', () => {
  let documentId: string;
  beforeAll(async () => {
    ({ documentId } = await fixture.dualMember.call('createDraft', {
      workspaceId: fixture.otherWorkspaceId,
      title: 'Lease',
      kind: 'contract',
    }));
  });

  it.each(['createDraft', 'updateDocument', 'moveDocument'])(
    "cannot name the other workspace's folder in %s",
    async (name) => {
      const { otherWorkspaceId: workspaceId, folderId } = fixture;
      const input = { workspaceId, documentId, folderId, title: 'Lease', kind: 'contract' };
      expect(await findRefusalCode('dualMember', name, input)).toBe('folder_not_found');
    },
  );

  it.each(['removeMember', 'changeMemberRole'])(
    "cannot name the other workspace's member in %s",
    async (name) => {
      const { otherWorkspaceId: workspaceId, member } = fixture;
      const input = { workspaceId, userId: member.userId, role: 'admin' };
      expect(await findRefusalCode('dualMember', name, input)).toBe('not_found');
    },
  );

  it("cannot share a document with the other workspace's member", async () => {
    const { dualMember, member, otherWorkspaceId: workspaceId } = fixture;
    const draft = await dualMember.call('createDraft', {
      workspaceId,
      title: 'Loan',
      kind: 'other',
    });
    await dualMember.uploadFile(draft.documentId, await createPdf());
    const steps = [createSequentialStep(['signer', dualMember])];
    await dualMember.call('sendDocument', { ...draft, steps });

    const input = { ...draft, userId: member.userId };
    expect(await findRefusalCode('dualMember', 'shareDocument', input)).toBe('not_a_member');
  });

  it("cannot nest a folder in the other workspace's folder", async () => {
    const input = {
      workspaceId: fixture.otherWorkspaceId,
      parentId: fixture.folderId,
      name: 'Nested',
    };
    expect(await findRefusalCode('dualMember', 'createFolder', input)).toBe('folder_not_found');
  });

  it("cannot route a document to the other workspace's member", async () => {
    const steps = [createSequentialStep(['signer', fixture.participant])];
    expect(await findRefusalCode('dualMember', 'sendDocument', { documentId, steps })).toBe(
      'not_a_member',
    );
  });
});

it('a call ignores fields that its contract does not name', async () => {
  const { member, workspaceId, initiator, server } = fixture;
  const extraFields = { status: 'signed', initiatorId: initiator.userId, plan: 'pro' };

  const { documentId } = await member.call('createDraft', {
    workspaceId,
    title: 'Lease',
    kind: 'contract',
    ...extraFields,
  });

  const row = (await server.db.doc(`documents/${documentId}`).get()).data();
  expect([row.status, row.initiatorId, row.plan]).toEqual(['draft', member.userId, undefined]);
});

it("a password account that claims a member's address is refused by the deployed function", async () => {
  const { authUrl, functionsUrl } = getStackAddresses();
  const signUp = await fetch(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        email: fixture.admin.profile.email,
        password: 'password',
        returnSecureToken: true,
      }),
    },
  );
  const { idToken } = await signUp.json();
  expect(idToken).toBeTypeOf('string');

  await expect(
    postCallable(`${functionsUrl}/api/createWorkspace`, { requestId: '1', name: 'New' }, idToken),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
