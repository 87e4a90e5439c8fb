export const document = {
  actions: {
    approve: 'Approve',
    return: 'Return',
    sign: 'Sign',
    decline: 'Decline',
    verify: 'Verify',
    export: 'Signed copy',
  },
  approve: {
    title: 'Approve this document?',
    message: 'It moves on along its route.',
    field: 'Comment',
  },
  return: {
    title: 'Return for changes',
    message: 'The initiator can edit the document and send it again.',
    field: 'Reason',
  },
  decline: {
    title: 'Decline to sign?',
    message: 'This is final. Nobody can sign or resend this document afterwards.',
    field: 'Reason',
  },
};
