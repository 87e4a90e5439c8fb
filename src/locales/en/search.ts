export const search = {
  field: 'Title or counterparty',
  clearText: 'Clear the text',
  filters: 'Filters',
  resetFilters: 'Reset the filters',
  kind: { title: 'Kind', any: 'Any kind' },
  status: { title: 'Status', any: 'Any status' },
  date: {
    title: 'Date',
    sheetTitle: 'Date created',
    any: 'Any time',
    last30Days: 'Last 30 days',
    thisYear: 'This year',
    lastYear: 'Last year',
    custom: 'Choose dates',
    from: 'From',
    to: 'To',
    apply: 'Show documents',
    reversed: 'The end date cannot be before the start date.',
  },
  allDocuments: 'All documents, newest first',
  found: 'Found: {{resultCount}}',
  export: 'Export CSV',
  registerFileName: '{{workspaceName}} register',
  noResults: {
    title: 'Nothing found',
    message:
      'Search matches the beginnings of words in titles and counterparties. Try fewer words or other filters.',
  },
  noDocuments: {
    title: 'No documents to search yet',
    message: 'Every document sent in this workspace can be found here, and so can your own drafts.',
  },
};
