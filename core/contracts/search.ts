export const searchContracts = {};
