/** Input past one of these limits is refused, and nothing is saved. */
export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  filePages: 2000,
  /** In characters. A file with more text is stored and shown, but not searched or compared. */
  fileTextLength: 8_000_000,
  pageTextLength: 100_000,
  changedPassages: 2000,
  workspaceStorageBytes: 20 * 1024 ** 3,
  /** Of all the workspaces that one person created. */
  creatorStorageBytes: 50 * 1024 ** 3,
  scanPages: 50,
  titleLength: 200,
  nameLength: 120,
  addressLength: 500,
  commentLength: 4000,
  passphraseMinLength: 8,
  routeSteps: 20,
  routeParticipants: 50,
  sharedObservers: 100,
  folderDepth: 10,
  workspaceMembers: 1000,
  batchDocuments: 50,
  registerRows: 10_000,
  invitationsPerDay: 100,
  workspacesPerDay: 100,
  keysPerDay: 100,
} as const;
