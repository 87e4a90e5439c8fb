export const inbox = {
  tabsLabel: 'Document lists',
  tabs: { action: 'Needs my action', sent: 'Sent by me', watching: 'Watching' },
  sentFilters: { sent: 'All', drafts: 'Drafts', returned: 'Returned', archived: 'Archive' },
  summary: {
    overdue: '{{rowCount}} overdue',
    dueSoon: '{{rowCount}} due soon',
    returned: '{{rowCount}} returned',
  },
  columns: { title: 'Document', status: 'Status', progress: 'Progress', deadline: 'Deadline' },
  selection: {
    start: 'Select',
    end: 'Stop selecting',
    all: 'Select all',
    clear: 'Clear',
    confirm: 'Continue ({{selectedCount}})',
    limit: 'You can select at most {{limits.batchDocuments}} documents at once.',
  },
  empty: {
    action: {
      title: 'Nothing needs your action',
      message: 'When it is your turn to approve or sign, the document appears here.',
    },
    sent: {
      title: 'You have not sent anything yet',
      message: 'Your drafts and the documents that you send appear here, with who holds each one.',
    },
    drafts: {
      title: 'No drafts',
      message: 'A document stays here, visible only to you, until you send it.',
    },
    returned: {
      title: 'Nothing has come back',
      message: 'A returned or recalled document waits here for you to edit it and send it again.',
    },
    archived: {
      title: 'The archive is empty',
      message: 'If you will not send a returned document again, open it and archive it.',
    },
    overdue: {
      title: 'Nothing is overdue',
      message: 'Choose a tab above to see your other documents.',
    },
    dueSoon: {
      title: 'Nothing is due in the next 24 hours',
      message: 'Choose a tab above to see your other documents.',
    },
    watching: {
      title: 'Nothing to watch yet',
      message: 'When a colleague adds you to a route or shares a document, you can follow it here.',
    },
  },
  firstRun: {
    title: 'Get your first signature',
    stepDone: 'Done',
    invite: { title: 'Invite colleagues', message: 'All you need is their e-mail' },
    upload: { title: 'Add a document', message: 'From a PDF or from paper' },
    route: { title: 'Choose who signs', message: 'A colleague, or you yourself' },
  },
  card: {
    heldByMe: {
      coordinator: 'Yours to approve · waiting {{duration}}',
      signer: 'Yours to sign · waiting {{duration}}',
    },
    heldByOne: 'With {{name}} · waiting {{duration}}',
    heldByMany: 'With {{name}} and {{otherCount}} more · waiting {{duration}}',
    interruption: {
      returned: 'Returned by {{name}} {{time}}',
      recalled: 'Recalled by {{name}} {{time}}',
      declined: 'Declined by {{name}} {{time}}',
      member_removed: '{{name}} is no longer in the workspace',
    },
    from: 'From {{name}}',
    due: 'Due {{time}}',
    overdue: 'Overdue since {{time}}',
    updated: 'Updated {{time}}',
    signed: 'Signed on {{date}}',
    noFile: 'No file yet',
    archived: 'Archived',
    noAccess: 'Not shared with you',
  },
};
