export const search = {
  field: 'Title or counterparty',
  clearText: 'Clear the text',
  filters: 'Filters',
  resetFilters: 'Reset the filters',
  apply: 'Show documents',
  kind: { title: 'Kind', any: 'Any kind' },
  status: { title: 'Status', any: 'Any status', hint: 'Choose one or several.' },
  date: {
    title: 'Date',
    fieldLabel: 'Filter by',
    fields: { created: 'Date created', signed: 'Date signed' },
    summary: { created: 'Created: {{range}}', signed: 'Signed: {{range}}' },
    rangeLabel: 'Period',
    any: 'Any time',
    last30Days: 'Last 30 days',
    thisQuarter: 'This quarter',
    lastQuarter: 'Last quarter',
    thisYear: 'This year',
    lastYear: 'Last year',
    custom: 'Choose dates',
    from: {
      label: 'From',
      clear: 'Clear the start date',
      open: 'No start date',
      alone: 'from {{date}}',
    },
    to: { label: 'To', clear: 'Clear the end date', open: 'No end date', alone: 'up to {{date}}' },
    reversed: 'The end date cannot be before the start date.',
  },
  sortOrder: 'Newest first',
  searching: 'Searching…',
  found: 'Found: {{resultCount}}',
  register: {
    label: 'Excel',
    export: 'Export the register to Excel',
    fileName: '{{workspaceName}} register {{date}}',
  },
  downloadAll: {
    title: 'Download all',
    summary:
      'Saves the signed copy of every document found. Each download is recorded in that document’s History.',
    destination: {
      picked:
        'You choose the folder in the next step. Keep the app open until the last file is saved.',
      downloads:
        'The files go to your browser’s downloads one by one. If it asks, allow multiple downloads.',
    },
    empty:
      'None of the documents found has a signed copy that you can open. Try other words or filters.',
    excluded: 'Left out: {{excludedCount}}',
    unsigned: 'Not signed, or still on their route: {{unsignedCount}}',
    inaccessible: 'Not shared with you: {{inaccessibleCount}}',
    start_one: 'Download {{count}} signed copy',
    start_other: 'Download {{count}} signed copies',
    resume_one: 'Download the last one',
    resume_other: 'Download the other {{count}}',
    progress: 'Downloaded {{savedCount}} of {{totalCount}}',
    stop: 'Stop',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Search looks in titles and counterparties. Try fewer words or other filters.',
  },
  noDocuments: {
    title: 'No documents to search yet',
    message: 'Every document sent in this workspace can be found here, and so can your own drafts.',
  },
};
