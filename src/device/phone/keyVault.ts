import type { KeyVault } from '../keyVault';

export const phoneKeyVault: KeyVault = {};
