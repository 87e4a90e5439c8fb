export const guests = {
  name: '{{name}} (guest)',
  list: {
    subtitle: 'You are a guest of {{workspaceName}}',
    emptyTitle: 'No documents yet',
    emptyMessage:
      'When {{workspaceName}} needs your signature or approval, you will get an e-mail, and the document will be here.',
  },
  picker: {
    adminHint: 'From another company? Type their e-mail address to add them as a guest.',
    memberHint: 'To add someone from another company as a guest, ask an admin: {{names}}.',
    add: 'Add as a guest',
    addHint:
      '{{email}} is e-mailed when their turn comes. They see this document and who is on its route, but no comments, history or other documents.',
    alreadyInStep: '{{name}} is already in this step.',
    invited: 'Invited',
  },
  link: {
    title: 'Document link',
    signInMessage: 'To open the document, confirm your address with a code. You need no password.',
    otherAccountTitle: 'This link is for another address',
    otherAccountMessage: 'It was sent to {{recipientEmail}}, and you are signed in as {{email}}.',
    switchAccount: 'Sign out and use that address',
    stay: 'Stay signed in',
    endedTitle: 'This link no longer works',
    endedMessage:
      'The invitation was declined or withdrawn, or your access has ended. If you still need the document, ask its sender.',
    close: 'Close',
    acceptFirst: 'To open the document, join its workspace.',
  },
  requestChanges: {
    title: 'Ask for changes',
    message:
      'Your text goes to {{workspaceName}}. The document stays with you, and you can still act on it.',
    field: 'What should change?',
    submit: 'Send request',
    done: 'Your request is sent',
    timeline: 'Asked for changes on {{time}}',
  },
  notFound:
    'Its sender may have withdrawn it. If it is sent to you again, you will get a new e-mail.',
  messageFrom: 'Message from {{name}}',
  confidential: {
    label: 'Confidential',
    on: 'Only the people on it know that it exists. Only you can share it.',
    off: 'Once it is sent, every member sees its title and status.',
  },
  fileUnchanged: 'The file has not been altered.',
  fileSection: 'File',
  evidenceDescription:
    'The original, the certificate and the signatures, with the steps to verify them without Quillane.',
};
