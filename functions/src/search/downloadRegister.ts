import { findEntries, loadRows } from './findEntries';
import { renderRegister } from './renderRegister';
import type { ParsedCallInput } from '../../../core/contracts';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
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
  await requireMembership(context, context.input.workspaceId);
  return { url: createFileUrl(context, registerRoute, context.input) };
};
