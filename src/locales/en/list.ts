export const list = {
  stale: 'The server is not answering, so this list may be out of date. Reconnecting…',
  partial: 'Only the first {{rowCount}} are on this device. Any others need a connection.',
};
