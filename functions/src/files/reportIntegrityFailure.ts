import { hashStoredFile } from './hashStoredFile';
import { loadVisibleFile } from './visibleFile';
import { recordIntegrityFailure } from '../../../core/engine/integrity';
import { stageTransition } from '../documents/changeDocument';
import type { CallHandler } from '../server/context';

export const reportIntegrityFailure: CallHandler<'reportIntegrityFailure'> = async (context) => {
  const { state, file } = await loadVisibleFile(context, context.input);
  const storedSha256 = await hashStoredFile(context, file);
  stageTransition(context, state, () => recordIntegrityFailure(state, file, storedSha256));
  return { isConfirmed: storedSha256 !== file.sha256 };
};
