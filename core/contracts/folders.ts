export const folderContracts = {};
