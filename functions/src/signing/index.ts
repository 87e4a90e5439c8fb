import { getSignerKeys } from './getSignerKeys';
import { registerKey } from './registerKey';
import { revokeKey } from './revokeKey';

export const signingHandlers = { getSignerKeys, registerKey, revokeKey };
