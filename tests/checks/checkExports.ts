import assert from 'node:assert/strict';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import pLimit from 'p-limit';
import { PDFString } from 'pdf-lib';

import { claimsStandard, compareConformance } from './conformance';
import { assertPagesReproduced, assertQrCodeShowsAddress } from './copyPages';
import { readManifest } from './manifest';
import type { Placement } from '../../core/schemas/signatureMark';
import { requireProgram } from '../../dev/stack/prerequisites';
import { runCommand } from '../../dev/stack/runCommand';
import { resolveFromRoot } from '../../scripts/paths';
import {
  createBrokenXrefPdf,
  createCertifiedPdf,
  createConformingPdf,
  createCounterpartySignedPdf,
  createEditRestrictedPdf,
  createFormPdf,
  createMixedSizePdf,
  createRotatedCroppedPdf,
  createSignedConformingPdf,
  createStampedPdf,
} from '../support/exportOriginals';
import { alterOneByte, downloadEvidencePack, downloadSignedCopy } from '../support/exports';
import { createFilledForm, createOnePagePdf, formatStream } from '../support/pdfKinds';
import { createPdf } from '../support/pdfs';
import { createTeam, type Team } from '../support/team';
import { ensureStack, selectTestPorts } from '../support/testStack';

// Usage: npm run check:exports [-- <directory with manifest.tsv>]
// Exports each original through the real calls, and validates the results with OpenSSL, Poppler and veraPDF.

const OUTPUT_DIRECTORY = resolveFromRoot('.cache', 'checked-exports');
const CONCURRENCY = 4;
const SIGNER_NAMES = ['Пётр Dvořák 陈', 'Ada Byron'];
/** The first signer's box. The second signer has none. */
const PLACEMENT: Placement = { page: 1, x: 0.55, y: 0.8, width: 0.35, height: 0.1 };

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
  { name: 'mixed-sizes', readBytes: createMixedSizePdf },
  { name: 'stamped', readBytes: createStampedPdf },
  { name: 'filled-form', readBytes: () => createFilledForm('1000 EUR') },
  {
    name: 'form-without-appearances',
    readBytes: () => createFormPdf({ V: PDFString.of('1000 EUR') }, { NeedAppearances: true }),
  },
  {
    name: 'unbalanced-state',
    readBytes: async () =>
      createOnePagePdf(formatStream('', '1 0 0 -1 0 842 cm q 28 820 90 60 re f')),
  },
  { name: 'pdf-a-1', readBytes: () => createConformingPdf('PDF/A-1a') },
  { name: 'pdf-a-3', readBytes: () => createConformingPdf('PDF/A-3u') },
  { name: 'pdf-ua', readBytes: () => createConformingPdf('PDF/UA-1') },
  { name: 'signed-pdf-a', readBytes: createSignedConformingPdf },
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
  await assertPagesReproduced(directory, SIGNER_NAMES, PLACEMENT);

  const originalPath = path.join(directory, 'original.pdf');
  const earlierSignatures = await listPdfSignatures(originalPath);
  if (copy.subarray(0, original.length).equals(original)) {
    assert.equal(earlierSignatures.length, 0, 'Pages were appended to a signed original');
    assert.equal(
      await claimsStandard(copyPath),
      await claimsStandard(originalPath),
      'The copy dropped the claim of a standard',
    );
    return 'appended';
  }

  assert(!(await claimsStandard(copyPath)), 'A rewritten file claims a standard');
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
  await assertQrCodeShowsAddress(path.join(directory, 'certificate.pdf'));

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
  const participants = team.members.map(({ userId }, index) => ({
    userId,
    role: 'signer' as const,
    ...(index === 0 && { placement: PLACEMENT }),
  }));
  const documentId = await team.sendDocument([{ mode: 'parallel', participants }], {
    bytes,
    title: name,
  });
  for (const signer of team.members) await signer.act(documentId, 'sign');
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

  const failedNames = new Set<string>();
  const claimingDirectories: string[] = [];
  await pLimit(CONCURRENCY).map(originals, async (original) => {
    const directory = path.join(OUTPUT_DIRECTORY, original.name);
    try {
      console.log(`ok    ${original.name}: ${await checkOriginal(team, original)}`);
      if (await claimsStandard(path.join(directory, 'signed-copy.pdf')))
        claimingDirectories.push(directory);
    } catch (error) {
      failedNames.add(original.name);
      console.error(`FAIL  ${original.name}: ${String(error)}`);
    }
  });

  for (const { directory, profile, originalErrors, copyErrors } of await compareConformance(
    claimingDirectories,
  )) {
    const name = path.basename(directory);
    const addedErrors = copyErrors.filter((rule) => !originalErrors.includes(rule));
    if (addedErrors.length > 0) {
      failedNames.add(name);
      console.error(`FAIL  ${name}: ${profile}: the copy breaks ${addedErrors.join(', ')}`);
    } else {
      console.log(
        `ok    ${name}: ${profile}: ${copyErrors.length === 0 ? 'passes' : 'fails only as the original does'}`,
      );
    }
  }

  console.log(`The exports are in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
  console.log(`${originals.length - failedNames.size} passed, ${failedNames.size} failed`);
  if (failedNames.size > 0 || originals.length === 0) process.exitCode = 1;
});
