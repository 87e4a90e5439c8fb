export const storage = {
  title: 'Storage',
  gigabytes: '{{size}} GB',
  used: '{{used}} of {{limit}} used',
  summary: 'Documents and filing receipts',
  sharedLimit: 'Only {{free}} is free: the workspaces that one person created also share a limit.',
  almostFull:
    'Almost full. Delete unused drafts, or ask whoever runs the service to raise the limit.',
};
