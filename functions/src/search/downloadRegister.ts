import { findEntries, loadRows } from './findEntries';
import { renderRegister } from './renderRegister';
import type { ParsedCallInput } from '../../../core/contracts';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { isWorkspaceMigrating } from '../documents/getMigrationStatus';
import type { CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { requireMembership } from '../workspaces/memberships';

export const registerRoute: FileRoute<ParsedCallInput<'getRegisterUrl'>> = {
  name: 'register',
  method: 'GET',
  async handle(context, { timeZone, ...criteria }) {
    const entries = await findEntries(
      context,
      { ...criteria, cursor: null },
      LIMITS.registerRows + 1,
    );
    assertThat(entries.length <= LIMITS.registerRows, 'register_too_large');
    const bytes = renderRegister(await loadRows(context, entries), {
      language: context.caller.language,
      appUrl: context.settings.appUrl,
      timeZone,
    });
    return { bytes, contentType: 'text/csv; charset=utf-16le', fileName: 'register.csv' };
  },
};

export const getRegisterUrl: CallHandler<'getRegisterUrl'> = async (context) => {
  const { workspaceId, text } = context.input;
  await requireMembership(context, workspaceId);
  // An entry of an earlier format version can lack today's search terms, and a file cannot say so.
  assertThat(
    !text || !(await isWorkspaceMigrating(context, workspaceId)),
    'migration_in_progress',
    `Workspace ${workspaceId} has documents of an earlier format version`,
  );
  return { url: createFileUrl(context, registerRoute, context.input) };
};
