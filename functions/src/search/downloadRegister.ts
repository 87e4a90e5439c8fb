import { findAllRows, requireMigratedWorkspace } from './findAllRows';
import { loadRegisterRows } from './loadRegisterRows';
import { renderRegister } from './renderRegister';
import type { ParsedCallInput } from '../../../core/contracts';
import { REGISTER_MIME_TYPE } from '../../../core/contracts/search';
import { hasDateRange } from '../../../core/search/searchEntry';
import type { CallHandler } from '../server/context';
import { createFileUrl, type FileRoute } from '../server/fileUrl';
import { requireMembership } from '../workspaces/memberships';

export const registerRoute: FileRoute<ParsedCallInput<'getRegisterUrl'>> = {
  name: 'register',
  method: 'GET',
  async handle(context, { timeZone, ...criteria }) {
    const rows = await loadRegisterRows(context, await findAllRows(context, criteria));
    const bytes = await renderRegister(rows, {
      language: context.caller.language,
      appUrl: context.settings.appUrl,
      timeZone,
    });
    return { bytes, contentType: REGISTER_MIME_TYPE, fileName: 'register.xlsx' };
  },
};

export const getRegisterUrl: CallHandler<'getRegisterUrl'> = async (context) => {
  const { input } = context;
  await requireMembership(context, input.workspaceId);
  if (input.text || hasDateRange(input, 'signed'))
    await requireMigratedWorkspace(context, input.workspaceId);
  return { url: createFileUrl(context, registerRoute, input) };
};
