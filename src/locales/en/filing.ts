export const filing = {
  title: 'Filing',
  disclaimer:
    'Quillane tracks a filing; it does not submit one. File the document with the authority yourself, then record it here.',
  permanence: 'An entry goes into the document’s history, and cannot be edited or deleted.',
  recordFiling: 'Record the filing',
  recordFilingOutcome: 'Record the answer',
  correctFilingOutcome: 'Correct the answer',
  correction: 'Corrects the earlier answer',
  authority: 'Authority',
  authorityExample: 'For example, Tax Office No. 7',
  filedOn: 'Date filed',
  referenceNumber: 'Reference number',
  reason: 'Reason',
  note: 'Note',
  recordedBy: 'Recorded by {{name}} · {{time}}',
  outcome: {
    label: 'The authority’s answer',
    required: 'Choose what the authority answered.',
    accepted: 'Accepted',
    rejected: 'Rejected',
  },
  statusHint: {
    awaiting: 'Ready to go to the authority',
    filed: 'Waiting for the authority’s answer',
    accepted: 'Nothing more to do',
    rejected: 'Put right what was asked, and file again',
  },
  receipt: {
    label: 'Receipt',
    attach: 'Attach a PDF',
    remove: 'Remove the receipt',
    uploading: 'Uploading the receipt',
    save: 'Save the receipt · {{size}}',
  },
  empty: {
    title: 'Not filed yet',
    message:
      'The initiator, a coordinator or a signer records the authority, the date and the reference number.',
  },
  unavailable: {
    title: 'Nothing to file yet',
    message:
      'A filing can be recorded for a government document once everyone on its route has acted.',
  },
};
