export const list = {
  stale: 'The server is not answering, so this list may be out of date. Reconnecting…',
  staleDocument: 'The server is not answering, so this status may be out of date. Reconnecting…',
  migrating:
    'Older documents are still being updated, so some may be missing here for a few minutes.',
  partial: 'Only the first {{rowCount}} are on this device. Any others need a connection.',
};
