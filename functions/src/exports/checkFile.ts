import {
  loadSigningRecords,
  type SentRound,
  type SigningRecords,
  type VerifiedRound,
  verifyRound,
} from './evidence/signingRecords';
import { checkedSignatureSchema, type FileMatch } from '../../../core/contracts/exports';
import { hasErrorCode } from '../../../core/errors';
import { queryDocumentsByHash, queryRoundsByHash } from '../../../core/queries/exports';
import type { DocumentState } from '../../../core/schemas/document';
import { loadDocument } from '../documents/changeDocument';
import type { CallerContext, CallHandler } from '../server/context';

/** One file, such as a blank form, can belong to any number of documents. */
const MAX_CANDIDATE_COUNT = 100;
const MAX_MATCH_COUNT = 20;

interface Candidate {
  documentId: string;
  fileKind: FileMatch['fileKind'];
  earlierRound?: SentRound;
}

interface ReadableRound {
  state: DocumentState;
  fileKind: FileMatch['fileKind'];
  sentRound: SentRound;
}

async function listCandidates(
  { store, caller }: CallerContext,
  sha256: string,
): Promise<Candidate[]> {
  const scope = { sha256, userId: caller.id };
  const [exportedFiles, rows, rounds] = await Promise.all([
    store.getMany('exportedFiles', [sha256]),
    store.list(queryDocumentsByHash(scope), MAX_CANDIDATE_COUNT),
    store.list(queryRoundsByHash(scope), MAX_CANDIDATE_COUNT),
  ]);
  return [
    ...exportedFiles.map(({ documentId, kind }): Candidate => ({ documentId, fileKind: kind })),
    ...rows.map(({ id }): Candidate => ({ documentId: id, fileKind: 'original' })),
    ...rounds.map((round): Candidate => ({
      documentId: round.documentId,
      fileKind: 'original',
      earlierRound: round,
    })),
  ];
}

/** Null if the caller may not open the document, which must look the same as an unknown hash. */
async function loadReadableRound(
  context: CallerContext,
  { documentId, fileKind, earlierRound }: Candidate,
): Promise<ReadableRound | null> {
  try {
    const state = await loadDocument(context, documentId, { allowGuest: true });
    // A guest who was once a member is still among the readers of an earlier round.
    if (earlierRound && state.guestIds.includes(context.caller.id)) return null;
    const { round, steps, sentFile: file } = state;
    return file && { state, fileKind, sentRound: earlierRound ?? { round, steps, file } };
  } catch (error) {
    if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'document_access_denied'))
      return null;
    throw error;
  }
}

function getVerdict(
  { state, sentRound }: ReadableRound,
  verified: VerifiedRound | null,
): FileMatch['verdict'] {
  if (!verified) return 'invalid';
  if (sentRound.round !== state.round) return 'earlier_round';
  if (state.interruption) return 'interrupted';
  return verified.isFullySigned ? 'signed' : 'in_progress';
}

function describeMatch(readable: ReadableRound, records: SigningRecords): FileMatch {
  const { state, fileKind, sentRound } = readable;
  const verified = verifyRound(sentRound, records);
  return {
    documentId: state.id,
    title: state.title,
    kind: state.kind,
    status: state.status,
    round: sentRound.round,
    fileKind,
    verdict: getVerdict(readable, verified),
    signatures: checkedSignatureSchema.array().parse(verified?.signatures ?? []),
  };
}

/** The rounds of one document share its audit chain, which is read once. */
function describeMatches(context: CallerContext, rounds: ReadableRound[]): Promise<FileMatch[]> {
  const recordsByDocument = new Map<string, Promise<SigningRecords>>();
  return Promise.all(
    rounds.map(async (round) => {
      const { state } = round;
      const records = recordsByDocument.get(state.id) ?? loadSigningRecords(context, state);
      recordsByDocument.set(state.id, records);
      return describeMatch(round, await records);
    }),
  );
}

export const checkFile: CallHandler<'checkFile'> = async (context) => {
  const candidates = await listCandidates(context, context.input.sha256);
  const rounds = await Promise.all(
    candidates.map((candidate) => loadReadableRound(context, candidate)),
  );
  const readableRounds = rounds.filter((round) => round !== null);
  const matches = await describeMatches(context, readableRounds.slice(0, MAX_MATCH_COUNT));
  return { matches, hasMore: readableRounds.length > matches.length };
};
