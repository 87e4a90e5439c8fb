import { createSeededBytes } from './pdfs';
import { readPdf } from './readPdf';
import { hashText } from '../../core/hashing';
import type { Language } from '../../core/schemas/fields';
import type { Signature } from '../../core/schemas/signature';
import { signDocument } from '../../core/signing/documentSignature';
import { getDevSealCredentials } from '../../dev/server/devSeal';
import { buildSignedCopy } from '../../functions/src/exports/buildSignedCopy';
import type { EvidenceParticipant } from '../../functions/src/exports/evidence/evidenceSchema';
import type { ExportSource } from '../../functions/src/exports/exportSource';
import { hashBytes } from '../../functions/src/files/hashBytes';

export const CHECK_URL = 'https://sign.example.com/check-copy';

interface ExportSourceOptions {
  title?: string;
  pageCount?: number;
  workspaceName?: string;
  signerNames?: string[];
  /** Further fields of the signers, in the order of `signerNames`. */
  signerFields?: Partial<EvidenceParticipant & Pick<Signature, 'drawing'>>[];
  signedAt?: number;
  language?: Language;
  timeZone?: string | null;
}

/** The input of the export builders, made without a server. Its audit chain has a head but no events. */
export function createExportSource(
  original: Buffer,
  options: ExportSourceOptions = {},
): ExportSource {
  const {
    title = 'Supply contract',
    pageCount = 1,
    signerNames = ['Ada Byron'],
    signerFields = [],
    workspaceName,
    signedAt = Date.parse('2026-01-15T12:00:00Z'),
    language = 'en',
    timeZone = null,
  } = options;
  const content = { documentId: 'document1', round: 1, sha256: hashBytes(original), signedAt };
  const signers = signerNames.map((fullName, index) => ({
    userId: `user${index}`,
    fullName,
    position: 'Finance director',
    ...signerFields[index],
  }));

  return {
    original,
    credentials: getDevSealCredentials(),
    locale: { language, timeZone },
    checkUrl: CHECK_URL,
    evidence: {
      format: 'quillane-evidence',
      version: 1,
      exportedAt: signedAt,
      document: {
        id: content.documentId,
        title,
        workspaceName,
        round: content.round,
        file: {
          fileName: 'document.pdf',
          sha256: content.sha256,
          pageCount,
          byteCount: original.length,
        },
      },
      participants: signers.map((signer, index) => ({
        ...signer,
        role: 'signer',
        action: 'signed',
        at: signedAt,
        signatureNumber: index + 1,
      })),
      signatures: signers.map((signer) => ({
        ...signer,
        ...content,
        ...signDocument(content, createSeededBytes(32, signer.userId)),
      })),
      keys: [],
      audit: { head: { sequence: 4, hash: hashText('head') }, events: [] },
    },
  };
}

export async function readSignedCopy(source: ExportSource) {
  return readPdf(await buildSignedCopy(source));
}
