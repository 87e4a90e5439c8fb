import { accountHandlers } from './accounts';
import { delegationHandlers } from './delegation';
import { documentHandlers } from './documents';
import { exportHandlers } from './exports';
import { fileHandlers } from './files';
import { fileTextHandlers } from './fileText';
import { filingHandlers } from './filings';
import { folderHandlers } from './folders';
import { outboxHandlers } from './outbox';
import { searchHandlers } from './search';
import type { CallHandlers } from './server/context';
import { signingHandlers } from './signing';
import { workspaceHandlers } from './workspaces';

export const callHandlers: CallHandlers = {
  ...accountHandlers,
  ...delegationHandlers,
  ...documentHandlers,
  ...exportHandlers,
  ...fileHandlers,
  ...fileTextHandlers,
  ...filingHandlers,
  ...folderHandlers,
  ...outboxHandlers,
  ...searchHandlers,
  ...signingHandlers,
  ...workspaceHandlers,
};
