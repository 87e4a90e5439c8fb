export const phone = {
  file: { saved: 'The file is saved.', share: 'Share' },
  incoming: {
    defaultName: 'Document',
    notPdf: 'Quillane opens only PDFs. Save or export it as a PDF first.',
    unreadable: 'The other app did not hand over the file. Save it, then choose Upload PDF.',
    refusals: 'Files left out: {{fileCount}}. {{firstRefusal}}',
    awaitsSignIn: 'Sign in, and your PDF opens as a new document.',
    awaitsWorkspace: 'Your PDF opens once you are in a workspace where you can add documents.',
  },
  lock: {
    setting: 'App lock',
    settingHint: 'Ask for biometrics or the passcode at launch, and after a minute away.',
    settingPrompt: 'Confirm that it is you',
    screenLockMissing:
      'The app lock needs a screen lock. Set a passcode in your phone’s settings, then try again.',
    title: 'Quillane is locked',
    message: 'Use your face, fingerprint or passcode to see your documents.',
    unlock: 'Unlock',
    prompt: 'Unlock Quillane',
  },
};
