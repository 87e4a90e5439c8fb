import { createEvidence } from './evidence/createEvidence';
import type { Evidence } from './evidence/evidenceSchema';
import { loadSigningRecords } from './evidence/signingRecords';
import { type CertifiedCopy, certifiedCopySchema } from '../../../core/contracts/exports';
import { HOUR_MS } from '../../../core/durations';
import { hasErrorCode } from '../../../core/errors';
import type { SealedFileKind } from '../../../core/schemas/exportedFile';
import type { CallHandler } from '../server/context';
import type { RateLimit } from '../server/rateLimit';
import { reserveUses } from '../server/reserveUses';

/** Per source. A bank's office shares one. */
export const COPY_CHECK_LIMIT: RateLimit = {
  name: 'sourceCopyChecks',
  maxCount: 300,
  windowMs: HOUR_MS,
  errorCode: 'check_source_limit',
};

/** Parsing drops every field that the schema does not list. */
function describeCopy(
  { document, participants, exportedAt }: Evidence,
  fileKind: SealedFileKind,
): CertifiedCopy {
  const signers = participants.filter(({ action }) => action === 'signed');
  return certifiedCopySchema.parse({
    ...document,
    verdict: 'signed',
    fileKind,
    exportedAt,
    signers: signers.map((signer) => ({ ...signer, signedAt: signer.at })),
  });
}

/** Needs no sign-in: only a holder of the exported file knows its hash. */
export const checkSignedCopy: CallHandler<'checkSignedCopy'> = async (context) => {
  const { store, input } = context;
  await reserveUses(context, [[COPY_CHECK_LIMIT, context.getSourceId()]]);
  const exportedFile = await store.get('exportedFiles', input.sha256);
  if (!exportedFile) return { verdict: 'unknown' };

  const { documentId, round, kind, exportedAt } = exportedFile;
  const state = await store.get('documentStates', documentId);
  if (!state?.sentFile || state.round !== round) return { verdict: 'invalid' };
  const records = await loadSigningRecords(context, state);
  try {
    const evidence = createEvidence({ ...state, file: state.sentFile }, records, exportedAt);
    return describeCopy(evidence, kind);
  } catch (error) {
    if (hasErrorCode(error, 'evidence_invalid')) return { verdict: 'invalid' };
    throw error;
  }
};
