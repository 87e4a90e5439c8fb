import assert from 'node:assert/strict';
import path from 'node:path';

import { execa } from 'execa';

import { requireProgram } from '../../dev/stack/prerequisites';

/** A file in veraPDF's JSON report, with one result for each standard that it claims. */
interface ValidationJob {
  itemDetails: { name: string };
  validationResult?: {
    profileName: string;
    details: { ruleSummaries: { clause: string; testNumber: number }[] };
  }[];
}

export async function claimsStandard(filePath: string): Promise<boolean> {
  const { stdout } = await execa('pdfinfo', ['-meta', filePath]);
  return /pdf(a|ua)id:part/.test(stdout);
}

function listResults(jobs: ValidationJob[], filePath: string) {
  const results = jobs.find(({ itemDetails }) => itemDetails.name === filePath)?.validationResult;
  assert(results?.length, `veraPDF could not validate ${filePath}`);
  return results.map(({ profileName, details }) => ({
    profile: profileName.replace(' validation profile', ''),
    errors: details.ruleSummaries.map(({ clause, testNumber }) => `${clause}-${testNumber}`),
  }));
}

/** The rules that each directory's original and copy break, by claimed standard. veraPDF starts once. */
export async function compareConformance(directories: string[]) {
  if (directories.length === 0) return [];
  const listFilePaths = (directory: string) =>
    ['original.pdf', 'signed-copy.pdf'].map((fileName) => path.join(directory, fileName));
  // Its exit code is 1 if any file does not conform.
  const { stdout, stderr } = await execa(
    requireProgram('veraPDF, which validates PDF/A and PDF/UA,', ['verapdf']),
    ['--format', 'json', ...directories.flatMap(listFilePaths)],
    { reject: false },
  );
  assert(stdout, `veraPDF wrote no report: ${stderr}`);
  const { jobs } = JSON.parse(stdout).report;

  return directories.flatMap((directory) => {
    const [originalResults, copyResults] = listFilePaths(directory).map((filePath) =>
      listResults(jobs, filePath),
    );
    return copyResults.map(({ profile, errors }) => ({
      directory,
      profile,
      originalErrors: originalResults.find((result) => result.profile === profile)?.errors ?? [],
      copyErrors: errors,
    }));
  });
}
