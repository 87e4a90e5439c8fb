import { expect, it, vi } from 'vitest';

import { FUNCTION_OPTIONS } from '../../functions/src/production/functionOptions';
import { downloadSignedCopy } from '../support/exports';
import { createSequentialStep } from '../support/routes';
import { startSignInServer } from '../support/signInServer';
import { createEmail, createTeam } from '../support/team';

/** Resolves to a typical request of each function, and to the secrets that the server then reads. */
async function prepareRequests() {
  const server = await startSignInServer();
  const { owner, workspaceId, createDraft, sendDocument } = await createTeam([], server);
  const steps = [createSequentialStep(['signer', owner])];
  const draft = { documentId: await createDraft() };
  const documentId = await sendDocument(steps);
  const signInMail = await server.requestMail();
  await owner.registerKey();

  const requests = {
    requestCode: () => server.call('requestCode', { email: createEmail() }),
    verifyCode: () => server.verifyCode(signInMail),
    getUploadUrl: () => owner.call('getUploadUrl', { ...draft, fileName: 'contract.pdf' }),
    getFileUrl: () => owner.call('getFileUrl', { documentId }),
    sendDocument: () => owner.call('sendDocument', { ...draft, steps }),
    act: () => owner.act(documentId, 'sign'),
    logView: () => owner.call('logView', { documentId }),
    async api() {
      await owner.inviteGuest(workspaceId, createEmail());
      await owner.call('getPersonalDataUrl', {});
    },
    async files() {
      await owner.act(documentId, 'sign');
      await downloadSignedCopy(owner, documentId);
    },
    runSchedule: server.runSchedule,
  };

  const { parts, sendMail } = server;
  const { fileUrlSecret, signInCodeSecret } = parts.settings;
  const readSeal = vi.spyOn(parts, 'getSealCredentials');
  const spies = {
    FILE_URL_SECRET: vi
      .spyOn(parts.settings, 'fileUrlSecret', 'get')
      .mockReturnValue(fileUrlSecret),
    SIGN_IN_CODE_SECRET: vi
      .spyOn(parts.settings, 'signInCodeSecret', 'get')
      .mockReturnValue(signInCodeSecret),
    SMTP_PASSWORD: sendMail.mockClear(),
    SEAL_PKCS12_BASE64: readSeal,
    SEAL_PASSWORD: readSeal,
  };
  const listUsedSecrets = () =>
    Object.entries(spies).flatMap(([name, { mock }]) => (mock.calls.length > 0 ? [name] : []));
  return { requests, listUsedSecrets };
}

it.each([
  'requestCode',
  'verifyCode',
  'getUploadUrl',
  'getFileUrl',
  'sendDocument',
  'act',
  'logView',
  'api',
  'files',
  'runSchedule',
] as const)('%s uses exactly the secrets that it is deployed with', async (name) => {
  const { requests, listUsedSecrets } = await prepareRequests();
  await requests[name]();
  expect(new Set(listUsedSecrets())).toEqual(new Set(FUNCTION_OPTIONS[name]?.secrets));
});
