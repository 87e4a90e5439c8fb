import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { type AccessFixture, createAccessFixture } from './accessFixture';
import { CALL_ACCESS, FILE_ROUTE_CALLS } from './accessTable/calls';
import { getMembershipId } from '../../core/schemas/workspace';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { fileRoutes } from '../../functions/src/fileRoutes';
import { createPdf } from '../support/pdfs';

let fixture: AccessFixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});
afterAll(() => fixture.server.close());

/** Changes a record until the current test ends. */
async function overrideRecord(path: string, changes: object): Promise<void> {
  const snapshot = await fixture.server.db.doc(path).get();
  await snapshot.ref.update(changes);
  onTestFinished(() => snapshot.ref.set(snapshot.data()));
}

it('the access table has a row for every file route', () => {
  expect(Object.keys(FILE_ROUTE_CALLS).sort()).toEqual(fileRoutes.map(({ name }) => name).sort());
});

describe('a URL that has not expired', () => {
  /** Gets a URL as `holder`, and returns the function that requests it. */
  async function prepareRequest(
    { name, method }: (typeof fileRoutes)[number],
    holder = fixture.initiator,
  ) {
    const callName = FILE_ROUTE_CALLS[name];
    const [, createInput] = CALL_ACCESS[callName];
    const { url } = await holder.call(callName, createInput(fixture));
    const body = method === 'PUT' ? await createPdf() : undefined;
    return () => fetchFileUrl(url, { method, body });
  }

  it.each(fileRoutes)('of $name is refused once its session is revoked', async (route) => {
    const sendRequest = await prepareRequest(route);

    await overrideRecord(`users/${fixture.initiator.userId}`, { sessionEpoch: 1 });

    await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each(fileRoutes.filter(({ name }) => name !== 'personalData'))(
    'of $name is refused once its holder is no active member',
    async (route) => {
      const sendRequest = await prepareRequest(route);
      const membershipId = getMembershipId(fixture.workspaceId, fixture.initiator.userId);

      await overrideRecord(`memberships/${membershipId}`, { status: 'invited' });

      await expect(sendRequest()).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  it.each(fileRoutes.filter(({ name }) => name !== 'personalData'))(
    'of $name is refused once its holder is a guest',
    async (route) => {
      const sendRequest = await prepareRequest(route);
      const membershipId = getMembershipId(fixture.workspaceId, fixture.initiator.userId);

      await overrideRecord(`memberships/${membershipId}`, { isGuest: true });

      await expect(sendRequest()).rejects.toMatchObject({
        code: route.name === 'register' ? 'guest_not_allowed' : 'not_found',
      });
    },
  );

  it.each([
    ['download', 'reviewId'],
    ['export', 'signedId'],
    ['receiptDownload', 'filedId'],
  ])('of %s does not find a confidential document after its share ends', async (name, idName) => {
    const route = fileRoutes.find((candidate) => candidate.name === name);
    const sendRequest = await prepareRequest(route, fixture.observer);

    await overrideRecord(`documentStates/${fixture[idName]}`, { isConfidential: true, shares: [] });

    await expect(sendRequest()).rejects.toMatchObject({ code: 'not_found' });
  });
});
