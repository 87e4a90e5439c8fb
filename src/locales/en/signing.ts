export const signing = {
  sheet: {
    title: 'Sign this document',
    hashConfirmed: 'File hash (SHA-256), checked just now',
    meaning:
      'You sign as {{name}}. Your signature says that you have read this exact file and agree to it. It cannot be taken back.',
    confirm: 'Sign document',
    backToDocument: 'Back to the document',
  },
  facts: {
    sender: 'From {{name}}',
    approvers: 'Approved by {{names}}',
    noApprovers: 'No approvals',
  },
  consent:
    'By signing, you agree to sign electronically, and to be bound as if you had signed by hand.',
  key: {
    prompt: 'Confirm that it is you to sign',
    fingerprint: 'Key fingerprint',
    replace: 'Create a new key',
    keep: 'Keep my current key',
    newTitle: {
      missing: 'Your first signature on this device',
      revoked: 'This device’s key was revoked',
      discarded: 'Your key will be replaced. Past signatures stay valid.',
    },
    protection: {
      screenLock:
        'Signing creates a key that only you hold. It stays on this phone, behind your face, fingerprint or passcode.',
      passkey:
        'Signing creates a key that only you hold. It stays in this browser, behind your face, fingerprint or passcode. Your device will ask to save a passkey for it.',
      passphrase:
        'Signing creates a key that only you hold. It stays in this browser, locked by a passphrase.',
    },
  },
  passkey: { reject: 'Use a passphrase instead', lost: 'Can’t unlock your key?' },
  passphrase: {
    label: 'Passphrase',
    newLabel: 'New passphrase',
    repeatLabel: 'Repeat the passphrase',
    hint: 'At least {{limits.passphraseMinLength}} characters. You type it each time you sign.',
    show: 'Show what I type',
    hide: 'Hide what I type',
    forgot: 'Forgot your passphrase?',
  },
  reauthentication: {
    title: 'A new key needs an e-mail code',
    message: 'This stops anyone else from adding a key in your name. Signing continues after it.',
  },
  errors: {
    keyUnreadable: 'Your signing key could not be read on this device. Try again.',
    keyUnsaved: 'Your signing key could not be saved. Free some storage and try again.',
    screenLockMissing:
      'Signing needs a screen lock. Set a passcode in your phone’s settings, then try again.',
    lockedOut: 'Too many tries. Lock your phone, unlock it with its passcode, and try again.',
    ownerUnconfirmed: 'Your device could not confirm that it is you. Try again.',
    passkeyUnsupported:
      'This device’s passkeys cannot lock a signing key. Choose a passphrase instead.',
  },
  batch: {
    title_one: 'Your batch: {{count}} document',
    title_other: 'Your batch: {{count}} documents',
    signingMeaning:
      'You sign as {{name}}. Each signature says that you have read that exact file and agree to it, and cannot be taken back. Tap a document to read it.',
    approvalMeaning:
      'Each file is checked before it is approved and moves on along its route. Tap a document to read it.',
    confirm: {
      sign_one: 'Sign {{count}} document',
      sign_other: 'Sign {{count}} documents',
      approve_one: 'Approve {{count}} document',
      approve_other: 'Approve {{count}} documents',
      mixed_one: 'Approve and sign {{count}} document',
      mixed_other: 'Approve and sign {{count}} documents',
    },
    status: {
      sign: {
        queued: 'To sign',
        running: 'Signing',
        succeeded: 'Signed',
        unconfirmed: 'Not confirmed',
        failed: 'Not signed',
      },
      approve: {
        queued: 'To approve',
        running: 'Approving',
        succeeded: 'Approved',
        unconfirmed: 'Not confirmed',
        failed: 'Not approved',
      },
    },
    progress: 'Working: {{settledCount}} of {{totalCount}}',
    hash: 'Hash',
    skipped: 'Skipped',
    stop: 'Stop',
    stopped: 'The batch is stopped. Go back to it to see the results or continue.',
    outcome: '{{succeededCount}} of {{totalCount}} done',
    incomplete: 'The list shows each result.',
  },
  devices: {
    title: 'My devices',
    introduction:
      'Each device that you sign on has its own key, which only you hold. If you lose a device or do not recognise one, revoke its key. That also signs it out.',
    emptyTitle: 'No signing keys yet',
    emptyMessage:
      'Sign your first document, and this device gets its own key. It will appear here.',
    phone: 'Phone',
    browser: 'Browser',
    thisDevice: 'This device',
    active: 'Active',
    revoked: 'Revoked',
    createdAt: 'Added {{time}}',
    revokedAt: 'Revoked {{time}}',
    revoke: 'Revoke',
    revokeLabel: 'Revoke the key of {{deviceName}}',
  },
  revocation: {
    title: 'Revoke the key of “{{deviceName}}”?',
    message:
      'Nothing more can be signed with this key, and that cannot be undone. Signatures already made with it stay valid.',
    signOut: {
      otherDevice: 'That device is also signed out.',
      everyDevice:
        'This is an older key, and we cannot tell which session is its device’s. So every device is signed out, this one too.',
    },
    confirm: 'Revoke key',
    done: 'Key revoked',
  },
};
