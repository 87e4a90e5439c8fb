export const exportContracts = {};
