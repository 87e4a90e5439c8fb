import { inspect } from 'node:util';

import { logger } from 'firebase-functions/logger';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { fetchFileUrl, postCallable } from '../../dev/client/postCallable';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Mail } from '../../functions/src/server/parts';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createSequentialStep } from '../support/routes';
import { findSensitiveValues, SENSITIVE_VALUES } from '../support/sensitiveValues';
import { readSignInCode, readSignInToken } from '../support/signInMail';
import { createTeam, type Team } from '../support/team';

/** Fails as a mail server does that quotes the refused message. */
const sendMail = vi.fn((mail: Mail) => Promise.reject(new Error(JSON.stringify(mail))));

let server: IsolatedServer;
let team: Team;
let log: string;

beforeAll(async () => {
  server = await startIsolatedServer({ mailer: { send: sendMail } });
  team = await createTeam(['Ada'], server);
});
beforeEach(() => {
  log = '';
  vi.spyOn(logger, 'write').mockImplementation((entry) => (log += JSON.stringify(entry)));
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

it('a failed sign-in mail is logged without its address, code or token', async () => {
  const { email } = SENSITIVE_VALUES;
  await expect(postCallable(`${server.functionsUrl}/requestCode`, { email })).rejects.toThrow();

  const [mail] = sendMail.mock.lastCall;
  expect(log).toContain('Sign-in mail failed');
  for (const value of [email, readSignInCode(mail), readSignInToken(mail)])
    expect(log).not.toContain(value);
});

it('a failed delivery is logged without the title', async () => {
  const { title } = SENSITIVE_VALUES;
  await team.sendDocument([createSequentialStep(['signer', team.members[0]])], { title });

  await server.runSchedule();

  expect(log).toContain('Delivery failed');
  expect(log).not.toContain(title);
});

it('a failed file request is logged without its URL', async () => {
  const { url } = await team.owner.call('getFileUrl', { documentId: await team.createDraft() });
  vi.spyOn(UnitOfWork.prototype, 'get').mockRejectedValueOnce(new Error(url));

  await expect(fetchFileUrl(url)).rejects.toMatchObject({ code: 'server_error' });

  expect(log).toContain('Unhandled error');
  expect(log).not.toContain(url.split('/').at(-1));
});

const failingFunctions = createFunctions(() => {
  throw new Error(SENSITIVE_VALUES.title);
});
const backgroundFunctions = Object.entries(failingFunctions).filter(
  ([, { __endpoint: endpoint }]) => endpoint.eventTrigger ?? endpoint.scheduleTrigger,
);

it.each(backgroundFunctions)(
  '%s fails without handing its error to the platform',
  async (_, { run }) => {
    // Reads as a created record and as a changed one.
    const data = { data: () => ({}), before: new Map(), after: new Map([['fullName', 'Ada']]) };

    const error = await run({ data, params: {} }).catch((thrown: unknown) => thrown);

    expect(error).toBeInstanceOf(Error);
    expect(log).toContain('Background task failed');
    expect(findSensitiveValues(log + inspect(error))).toEqual([]);
  },
);
