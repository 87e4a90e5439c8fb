/** The user stopped the work, so nothing is shown or reported. */
export class CancelledError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
    this.name = 'CancelledError';
  }
}
