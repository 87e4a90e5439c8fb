import type { QuerySpec } from './querySpec';
import { FORMAT_VERSION } from '../schemas/document';

const EARLIER_VERSIONS = Array.from({ length: FORMAT_VERSION - 1 }, (_, index) => index + 1);

/** The documents whose state and projections are still stored in an earlier format version. */
export function queryOutdatedStates(): QuerySpec<'documentStates'> {
  return { collection: 'documentStates', filters: [['formatVersion', 'in', EARLIER_VERSIONS]] };
}

export function queryOutdatedWorkspaceStates({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'documentStates'> {
  const spec = queryOutdatedStates();
  return { ...spec, filters: [...spec.filters, ['workspaceId', '==', workspaceId]] };
}
