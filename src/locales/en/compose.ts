export const compose = {
  editTitle: 'Edit document',
  continue: 'Continue',
  uploading: 'Uploading the file',
  checking: 'Checking the file',
  draftKept: 'Your draft is saved without its file. You will find it under “Sent by me”.',
  visibility:
    'Only you see a draft. Once it is sent, everyone in the workspace sees these details and its status, but only the people on it can open it.',
  fields: { title: 'Title', kind: 'Kind', counterparty: 'Counterparty' },
  file: {
    upload: 'Upload PDF',
    uploadHint: 'Up to 25 MB',
    dropHint: 'Up to 25 MB. You can also drop it on this window.',
    scan: 'Scan',
    scanHint: 'Up to {{limits.scanPages}} pages',
    change: 'Change',
    required: 'Upload a PDF or scan the paper first.',
    replace: 'Replace the file',
    current: 'Current file: {{fileName}}',
  },
  drop: { title: 'Drop the file here', message: 'One PDF of up to 25 MB.' },
};
