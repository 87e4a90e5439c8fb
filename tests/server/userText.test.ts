import { parse as parseContentDisposition } from 'content-disposition';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { derivePublicKey } from '../../core/signing/ed25519';
import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { HOSTILE_TEXT, NORMALIZED_TEXT } from '../support/hostileText';
import { type CaughtMail, listMail } from '../support/mailbox';
import { readPdf } from '../support/readPdf';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

const SAFE_BASE_NAME = '_b_Bold__b_ &amp; _{{name}}_ $t(common.retry) $& (_) Bcc_ fdp.exe';

let signer: UserClient;
let documentId: string;

beforeAll(async () => {
  const team = await createTeam([`Sam ${NORMALIZED_TEXT}`]);
  [signer] = team.members;
  documentId = await team.sendDocument([createSequentialStep(['signer', signer])], {
    title: HOSTILE_TEXT,
    fileName: HOSTILE_TEXT,
  });
  // A request that has been met is not mailed.
  await vi.waitUntil(
    async () =>
      (await listMail(signer.profile.email)).some(({ subject }) =>
        subject.startsWith('Signature needed'),
      ),
    { timeout: 30_000 },
  );
  await signer.act(documentId, 'sign');
  const publicKey = derivePublicKey(new Uint8Array(32));
  await signer.call('registerKey', { publicKey, deviceName: HOSTILE_TEXT });
  const { workspaceId } = await team.owner.call('createWorkspace', { name: HOSTILE_TEXT });
  await team.owner.call('inviteMember', {
    workspaceId,
    email: signer.profile.email,
    role: 'member',
  });
});

describe.each([
  ['a title', `Signature needed: ${NORMALIZED_TEXT}`],
  ['a workspace name', `Olivia Owner invites you to ${NORMALIZED_TEXT} on Quillane`],
  ['a device name', 'A new signing key was added to your account'],
])('%s in a delivered mail', (_, subject) => {
  let mail: CaughtMail;
  beforeAll(async () => {
    // The signer's first key is announced under the same subject.
    const isMatch = (entry: CaughtMail) => entry.subject === subject && entry.text.includes('Bold');
    mail = await vi.waitUntil(async () => (await listMail(signer.profile.email)).find(isMatch), {
      timeout: 30_000,
    });
  });

  it('is unchanged in the text part', () => {
    expect(mail.text).toContain(NORMALIZED_TEXT);
  });

  it('is escaped in the HTML part', () => {
    expect(mail.html).toContain('&lt;b&gt;Bold&lt;/b&gt; &amp;amp;');
    expect(mail.html).not.toContain('<b>');
  });

  it('adds no header', () => {
    expect(mail.headers).not.toHaveProperty('bcc');
  });
});

it.each([
  ['getFileUrl', {}, 'pdf'],
  ['getExportUrl', { format: 'signed-copy' }, 'pdf'],
  ['getExportUrl', { format: 'evidence' }, 'zip'],
] as const)('the download of %s %j has a safe name', async (callName, input, extension) => {
  const { url } = await signer.call(callName, { documentId, ...input });

  const { headers } = await fetchFileUrl(url);

  expect(parseContentDisposition(headers.get('Content-Disposition') ?? '')).toMatchObject({
    type: 'attachment',
    parameters: { filename: `${SAFE_BASE_NAME}.${extension}` },
  });
});

it('the certificate prints a title and a name as they were typed', async () => {
  const { url } = await signer.call('getExportUrl', { documentId, format: 'signed-copy' });

  const { text } = await readPdf(new Uint8Array(await (await fetchFileUrl(url)).arrayBuffer()));

  expect(text).toContain(`Sam ${NORMALIZED_TEXT}`);
  expect(text.replaceAll(`Sam ${NORMALIZED_TEXT}`, '')).toContain(NORMALIZED_TEXT);
});
