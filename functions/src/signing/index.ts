import { getSignedEvents } from './getSignedEvents';
import { getSignerKeys } from './getSignerKeys';
import { registerKey } from './registerKey';
import { revokeKey } from './revokeKey';

export const signingHandlers = { getSignedEvents, getSignerKeys, registerKey, revokeKey };
