export type KeyVault = object;
