import { LIMITS } from '../../../core/limits';
import { querySignedEvents } from '../../../core/queries/documentRecords';
import { unchainedEventSchema } from '../../../core/schemas/auditEvent';
import { loadDocument } from '../documents/changeDocument';
import type { CallHandler } from '../server/context';

/** What a guest, who cannot read the history, checks the current round's signatures against. */
export const getSignedEvents: CallHandler<'getSignedEvents'> = async (context) => {
  const { documentId } = context.input;
  const { round } = await loadDocument(context, documentId, { allowGuest: true });
  const query = querySignedEvents({ documentId, round });
  const events = await context.store.list(query, LIMITS.routeParticipants);
  return { events: events.map((event) => unchainedEventSchema.parse(event)) };
};
