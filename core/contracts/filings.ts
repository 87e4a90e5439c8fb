export const filingContracts = {};
