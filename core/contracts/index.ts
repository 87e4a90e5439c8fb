import type { z } from 'zod';

import { accountContracts } from './accounts';
import { batchContracts } from './batch';
import { documentContracts } from './documents';
import { exportContracts } from './exports';
import { fileContracts } from './files';
import { fileTextContracts } from './fileText';
import { filingContracts } from './filings';
import { folderContracts } from './folders';
import { searchContracts } from './search';
import { signingContracts } from './signing';
import { workspaceContracts } from './workspaces';

export const contracts = {
  ...accountContracts,
  ...batchContracts,
  ...documentContracts,
  ...exportContracts,
  ...fileContracts,
  ...fileTextContracts,
  ...filingContracts,
  ...folderContracts,
  ...searchContracts,
  ...signingContracts,
  ...workspaceContracts,
};

type Contracts = typeof contracts;
export type CallName = keyof Contracts;
export type CallKind<Name extends CallName> = Contracts[Name]['kind'];
export type CallInput<Name extends CallName> = z.input<Contracts[Name]['input']>;
export type ParsedCallInput<Name extends CallName> = z.output<Contracts[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<Contracts[Name]['output']>;

export function isCallName(name: string): name is CallName {
  return Object.hasOwn(contracts, name);
}
