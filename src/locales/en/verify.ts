export const verify = {
  title: 'Verify',
  checking: 'Checking on this device',
  checkedAt: 'Checked on this device, {{time}}',
  checkAgain: 'Check again',
  verdict: {
    valid: 'All signatures are valid',
    partlySigned: 'Valid, but not signed by everyone',
    unsigned: 'Nobody has signed',
    invalid: 'Verification failed',
  },
  unchanged: 'Neither the file nor its history has been altered.',
  problems: {
    file: 'The file has been altered.',
    signatures_one: '{{count}} signature is invalid.',
    signatures_other: '{{count}} signatures are invalid.',
    history: 'The history is invalid from entry {{sequence}}.',
  },
  interrupted: 'This route was stopped before its end, so the document is not concluded.',
  signatures: 'Signatures',
  unsigned: 'Not signed by',
  signature: {
    label: 'Signature of {{name}}',
    valid: 'Valid',
    invalid: 'Invalid',
    missing: 'This person is recorded as having signed, but the signature is missing',
  },
  checks: {
    matchesFile: {
      passed: 'The file matches what was signed',
      failed: 'The file is not the one that was signed',
      skipped: 'Matches this round’s recorded hash. Its file is not open to you.',
    },
    isAuthentic: {
      passed: 'The signature was made with this key',
      failed: 'The signature does not fit this key',
    },
    wasKeyActive: {
      passed: 'The key was this person’s at the time',
      failed: 'The key was not this person’s at the time',
    },
    isInAuditLog: {
      passed: 'The history records this signature',
      failed: 'The history does not record this signature',
    },
  },
  integrity: 'File and history',
  file: {
    passed: 'The file is exactly as it was sent',
    failed: 'The file has changed since it was sent',
    sentHash: 'SHA-256 when sent',
    currentHash: 'SHA-256 now',
  },
  history: {
    intact: 'The history is whole',
    entries_one: '{{count}} entry, chained by its hash',
    entries_other: '{{count}} entries, each chained to the one before',
    dropped: 'Entry {{sequence}} is missing',
    edited: 'Entry {{sequence}} has been edited',
    reordered: 'Entry {{sequence}} is out of order',
    truncated: 'Entry {{sequence}} and all later ones are missing',
    lastIntact: 'The last intact entry is from {{time}}.',
    headHash: 'Latest hash of the history',
  },
  earlierRound: {
    title: 'Earlier round {{round}}',
    description: 'The document was sent again afterwards, so these signatures no longer count.',
  },
  draft: {
    title: 'Nothing to verify yet',
    message: 'Send this draft along its route. Each signature can then be checked here.',
  },
};
