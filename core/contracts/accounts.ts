export const accountContracts = {};
