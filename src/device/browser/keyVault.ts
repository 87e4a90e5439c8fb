import type { KeyVault } from '../keyVault';

export const browserKeyVault: KeyVault = {};
