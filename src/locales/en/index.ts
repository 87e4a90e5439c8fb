import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { compose } from './compose';
import { continuity } from './continuity';
import { document } from './document';
import { errors } from './errors';
import { exporting } from './exporting';
import { fileText } from './fileText';
import { filing } from './filing';
import { folders } from './folders';
import { guests } from './guests';
import { inbox } from './inbox';
import { info } from './info';
import { list } from './list';
import { marks } from './marks';
import { notices } from './notices';
import { phone } from './phone';
import { route } from './route';
import { scanner } from './scanner';
import { search } from './search';
import { signing } from './signing';
import { storage } from './storage';
import { validation } from './validation';
import { verify } from './verify';
import { viewer } from './viewer';
import { workspaces } from './workspaces';

export const en = {
  account,
  auth,
  common,
  compose,
  continuity,
  document,
  errors,
  exporting,
  fileText,
  filing,
  folders,
  guests,
  inbox,
  info,
  list,
  marks,
  notices,
  phone,
  route,
  scanner,
  search,
  signing,
  storage,
  validation,
  verify,
  viewer,
  workspaces,
};
