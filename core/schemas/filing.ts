export const filingCollections = {};
