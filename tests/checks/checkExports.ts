import assert from 'node:assert/strict';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { readManifest } from './manifest';
import { requireProgram } from '../../dev/stack/prerequisites';
import { runCommand } from '../../dev/stack/runCommand';
import { resolveFromRoot } from '../../scripts/paths';
import {
  createBrokenXrefPdf,
  createCertifiedPdf,
  createCounterpartySignedPdf,
  createEditRestrictedPdf,
  createRotatedCroppedPdf,
} from '../support/exportOriginals';
import {
  alterOneByte,
  createSignedDocument,
  downloadEvidencePack,
  downloadSignedCopy,
} from '../support/exports';
import { createPdf } from '../support/pdfs';
import { createTeam, type Team } from '../support/team';
import { ensureStack, selectTestPorts } from '../support/testStack';

// Usage: npm run check:exports [-- <directory with manifest.tsv>]
// Exports each original through the real calls, and judges the results with openssl and Poppler alone.

const OUTPUT_DIRECTORY = resolveFromRoot('.cache', 'checked-exports');
const SIGNER_NAMES = ['Пётр Dvořák 陈', 'Ada Byron'];

interface Original {
  name: string;
  readBytes: () => Promise<Buffer>;
}

const GENERATED_ORIGINALS: Original[] = [
  { name: 'plain', readBytes: () => createPdf({ pageCount: 3 }) },
  { name: 'rotated-cropped', readBytes: () => createRotatedCroppedPdf(90) },
  { name: 'signed', readBytes: createCounterpartySignedPdf },
  { name: 'certified', readBytes: createCertifiedPdf },
  { name: 'edit-restricted', readBytes: createEditRestrictedPdf },
  { name: 'broken-xref', readBytes: createBrokenXrefPdf },
];

async function listAcceptedOriginals(directory: string): Promise<Original[]> {
  const rows = await readManifest(directory, ['file', 'expect']);
  return rows
    .filter((row) => row.expect === 'accept')
    .map(({ file }) => ({
      name: path.basename(file, '.pdf'),
      readBytes: () => readFile(path.join(directory, file)),
    }));
}

async function listPdfSignatures(filePath: string) {
  // -nocert skips the validation of certificates, and with it every network request.
  const { stdout } = await execa('pdfsig', ['-nocert', '-no-ocsp', filePath], { reject: false });
  return stdout
    .split(/^Signature #\d+:$/m)
    .slice(1)
    .filter((report) => report.includes('Signature Validation'))
    .map((report) => ({
      isValid: report.includes('Signature is Valid.'),
      coversWholeFile: report.includes('- Total document signed'),
    }));
}

async function assertSealed(filePath: string): Promise<void> {
  assert.deepEqual(
    await listPdfSignatures(filePath),
    [{ isValid: true, coversWholeFile: true }],
    `Expected ${filePath} to have one valid seal over the whole file`,
  );
}

/** Resolves to a description of how the copy holds the original. */
async function checkSignedCopy(directory: string, original: Buffer, copy: Buffer): Promise<string> {
  const copyPath = path.join(directory, 'signed-copy.pdf');
  await writeFile(copyPath, copy);
  await assertSealed(copyPath);

  const earlierSignatures = await listPdfSignatures(path.join(directory, 'original.pdf'));
  if (copy.subarray(0, original.length).equals(original)) {
    assert.equal(earlierSignatures.length, 0, 'Pages were appended to a signed original');
    return 'appended';
  }

  const attachmentPath = path.join(directory, 'attachment.pdf');
  await execa('pdfdetach', ['-save', '1', '-o', attachmentPath, copyPath]);
  assert(
    original.equals(await readFile(attachmentPath)),
    'The attachment differs from the original',
  );
  assert.deepEqual(await listPdfSignatures(attachmentPath), earlierSignatures);
  const validCount = earlierSignatures.filter(({ isValid }) => isValid).length;
  return `attached, ${validCount} of ${earlierSignatures.length} earlier signatures valid as before`;
}

async function checkEvidencePack(
  directory: string,
  original: Buffer,
  files: Record<string, Buffer>,
): Promise<void> {
  for (const [filePath, bytes] of Object.entries(files)) {
    await mkdir(path.join(directory, path.dirname(filePath)), { recursive: true });
    await writeFile(path.join(directory, filePath), bytes);
  }
  assert(original.equals(files['original.pdf']), 'original.pdf differs from the original');
  await assertSealed(path.join(directory, 'certificate.pdf'));

  const runShell = (...shellArguments: string[]) =>
    execa('sh', shellArguments, { cwd: directory, reject: false });
  const countVerified = (stdout: string) =>
    stdout.match(/Signature Verified Successfully/g)?.length ?? 0;
  const { failed, stdout, stderr } = await runShell('-e', 'README.txt');
  assert(!failed, `The commands of README.txt failed: ${stdout}${stderr}`);
  assert.equal(countVerified(stdout), SIGNER_NAMES.length);

  const alterations = [
    { filePath: 'original.pdf', expectedVerifiedCount: 0 },
    { filePath: 'signatures/1.sig', expectedVerifiedCount: SIGNER_NAMES.length - 1 },
    { filePath: 'signatures/1.pem', expectedVerifiedCount: SIGNER_NAMES.length - 1 },
  ];
  for (const { filePath, expectedVerifiedCount } of alterations) {
    const message = `The commands of README.txt missed a changed byte in ${filePath}`;
    await writeFile(path.join(directory, filePath), alterOneByte(files[filePath]));
    assert((await runShell('-e', 'README.txt')).failed, message);
    // Without -e the script runs past sha256sum, which shows that openssl itself rejects the change.
    assert.equal(
      countVerified((await runShell('README.txt')).stdout),
      expectedVerifiedCount,
      message,
    );
    await writeFile(path.join(directory, filePath), files[filePath]);
  }
}

async function checkOriginal(team: Team, { name, readBytes }: Original): Promise<string> {
  const bytes = await readBytes();
  const directory = path.join(OUTPUT_DIRECTORY, name);
  const documentId = await createSignedDocument(team, team.members, { bytes, title: name });
  await checkEvidencePack(directory, bytes, await downloadEvidencePack(team.owner, documentId));
  return checkSignedCopy(directory, bytes, await downloadSignedCopy(team.owner, documentId));
}

runCommand(async (registerCleanup) => {
  requireProgram('OpenSSL 3', ['openssl']);
  requireProgram('Poppler', ['pdfsig']);
  const corpusDirectory = process.argv[2];
  const originals = corpusDirectory
    ? await listAcceptedOriginals(corpusDirectory)
    : GENERATED_ORIGINALS;

  selectTestPorts();
  await ensureStack(registerCleanup);
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const team = await createTeam(SIGNER_NAMES);

  let failedCount = 0;
  for (const original of originals) {
    try {
      console.log(`ok    ${original.name}: ${await checkOriginal(team, original)}`);
    } catch (error) {
      failedCount++;
      console.error(`FAIL  ${original.name}: ${String(error)}`);
    }
  }
  console.log(`The exports are in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
  console.log(`${originals.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0 || originals.length === 0) process.exitCode = 1;
});
