/** Input past one of these limits is refused, and nothing is saved. */
export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  filePages: 2000,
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
} as const;
