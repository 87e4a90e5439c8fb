import { callServer } from './callService';
import { fetchCheckedFile } from './fileService';
import { fetchRecords } from './recordService';
import { getServerTime } from './serverClock';
import { type ChainVerdict, verifyAuditChain } from '../../core/audit/verifyChain';
import {
  queryAuditEvents,
  queryRounds,
  queryRoundSignatures,
  querySignatures,
} from '../../core/queries/documentRecords';
import type { AuditEvent, AuditHead } from '../../core/schemas/auditEvent';
import type { DocumentState } from '../../core/schemas/document';
import type { FileInfo } from '../../core/schemas/file';
import {
  createRoundReport,
  type RoundDefinition,
  type RoundReport,
} from '../../core/signing/roundReport';
import { verifySignature } from '../../core/signing/verification';
import { mapInTimeSlices } from '../utils/mapInTimeSlices';

export interface HistoryReport {
  verdict: ChainVerdict;
  head: AuditHead;
  /** The last event before the break, which tells people where to look. */
  lastIntactEvent: AuditEvent | undefined;
}

export interface VerificationReport {
  checkedAt: number;
  currentRound: RoundReport;
  /** Those that were signed in, the latest first. */
  earlierRounds: RoundReport[];
  /** Null for a guest, who cannot read the history. */
  history: HistoryReport | null;
}

interface VerificationRequest {
  state: DocumentState;
  sentFile: FileInfo;
  readerId: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/**
 * The reads are ordered so that a concurrent signature raises no false alarm: each signature's
 * event is among `events`, and each event up to an already known head has its signature.
 */
async function fetchMemberEvidence({ id: documentId, round, auditHead: head }: DocumentState) {
  const signatures = await fetchRecords(querySignatures({ documentId }));
  const [events, { keys }, storedRounds] = await Promise.all([
    fetchRecords(queryAuditEvents({ documentId })),
    callServer('getSignerKeys', { documentId }),
    round > 1 ? fetchRecords(queryRounds({ documentId })) : [],
  ]);
  const eventsUpToHead = events.filter(({ sequence }) => sequence <= head.sequence);
  const history = verifyHistory(events, head);
  return { signatures, events, eventsUpToHead, keys, storedRounds, history };
}

/** A guest has no chain head, so only the route can show them that a signature is missing. */
async function fetchGuestEvidence({ id: documentId, round }: DocumentState) {
  const signatures = await fetchRecords(queryRoundSignatures({ documentId, round }));
  const [{ events }, { keys }] = await Promise.all([
    callServer('getSignedEvents', { documentId }),
    callServer('getSignerKeys', { documentId }),
  ]);
  return { signatures, events, eventsUpToHead: [], keys, storedRounds: [], history: null };
}

/** Fetches a document's files and records, and rechecks all of them on this device. */
export async function verifyDocument(request: VerificationRequest): Promise<VerificationReport> {
  const { state, sentFile, readerId, signal, onProgress } = request;
  const documentId = state.id;
  const currentDefinition = { round: state.round, file: sentFile, steps: state.steps };

  async function fetchFileHash({ round, file: { sha256 } }: RoundDefinition): Promise<string> {
    return (await fetchCheckedFile({ documentId, round, sha256 }, { signal, onProgress })).sha256;
  }

  const [records, currentSha256] = await Promise.all([
    state.guestIds.includes(readerId) ? fetchGuestEvidence(state) : fetchMemberEvidence(state),
    fetchFileHash(currentDefinition),
  ]);
  const { signatures, events, eventsUpToHead, keys, storedRounds, history } = records;

  async function verifyRound(definition: RoundDefinition, fileSha256: string | null) {
    const evidence = { fileSha256: fileSha256 ?? definition.file.sha256, keys, events };
    const roundSignatures = signatures.filter(({ round }) => round === definition.round);
    const verdicts = await mapInTimeSlices(
      roundSignatures,
      (signature) => verifySignature(signature, evidence),
      { signal, onProgress: (count) => onProgress(count / roundSignatures.length) },
    );
    return createRoundReport(definition, { fileSha256, verdicts, events: eventsUpToHead });
  }

  const currentRound = await verifyRound(currentDefinition, currentSha256);
  const signedRounds = [...signatures, ...events.filter(({ action }) => action === 'signed')].map(
    ({ round }) => round,
  );
  const earlierRounds: RoundReport[] = [];
  for (const round of storedRounds) {
    if (round.round >= state.round || !signedRounds.includes(round.round)) continue;
    const mayOpenFile = round.readerIds.includes(readerId);
    const fileSha256 = mayOpenFile ? await fetchFileHash(round) : null;
    earlierRounds.push(await verifyRound(round, fileSha256));
  }

  return {
    checkedAt: getServerTime(),
    currentRound,
    earlierRounds,
    history,
  };
}

function verifyHistory(events: AuditEvent[], head: AuditHead): HistoryReport {
  const verdict = verifyAuditChain(events, head);
  const lastIntactEvent = verdict.isIntact
    ? undefined
    : events.find(({ sequence }) => sequence === verdict.sequence - 1);
  return { verdict, head, lastIntactEvent };
}
