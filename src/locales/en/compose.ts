export const compose = {
  editTitle: 'Edit document',
  continue: 'Continue',
  uploading: 'Uploading the file',
  checking: 'Checking the file',
  draftKept: 'Your draft is saved without its file. You will find it under “Sent by me”.',
  fields: { title: 'Title', kind: 'Kind', counterparty: 'Counterparty' },
  file: {
    upload: 'Upload PDF',
    uploadHint: 'Up to 25 MB',
    scan: 'Scan',
    scanHint: 'Up to {{limits.scanPages}} pages',
    change: 'Change',
    required: 'Upload a PDF or scan the paper first.',
    replace: 'Replace the file',
    current: 'Current file: {{fileName}}',
  },
  drop: { title: 'Drop to start a document', message: 'One PDF of up to 25 MB.' },
};
