import { registerKey } from './registerKey';

export const signingHandlers = { registerKey };
