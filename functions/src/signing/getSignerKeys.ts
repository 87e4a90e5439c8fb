import { queryRoundSignatures, querySignatures } from '../../../core/queries/documentRecords';
import type { KeyValidity, Signature } from '../../../core/schemas/signature';
import { getSigningKeyId } from '../../../core/signing/ed25519';
import { loadDocument } from '../documents/changeDocument';
import type { CallHandler, StoreContext } from '../server/context';

/** Bounds the query: 200 rounds of the largest route. */
const MAX_SIGNATURE_COUNT = 10_000;

/** The registered keys behind `signatures`, with their dates and without device names. */
export async function loadSignerKeys(
  { store }: StoreContext,
  signatures: Signature[],
): Promise<KeyValidity[]> {
  const keyIds = signatures.map(({ userId, publicKey }) => getSigningKeyId(userId, publicKey));
  const keys = await store.getMany('signingKeys', [...new Set(keyIds)]);
  return keys.map(({ userId, publicKey, createdAt, consentedAt, revokedAt }) => ({
    userId,
    publicKey,
    createdAt,
    consentedAt,
    revokedAt,
  }));
}

export const getSignerKeys: CallHandler<'getSignerKeys'> = async (context) => {
  const { documentId } = context.input;
  const { round, guestIds } = await loadDocument(context, documentId, { allowGuest: true });
  const query = guestIds.includes(context.caller.id)
    ? queryRoundSignatures({ documentId, round })
    : querySignatures({ documentId });
  const signatures = await context.store.list(query, MAX_SIGNATURE_COUNT);
  return { keys: await loadSignerKeys(context, signatures) };
};
