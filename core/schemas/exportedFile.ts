export const exportCollections = {};
