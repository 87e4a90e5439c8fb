import type { DocumentState } from '../../../core/schemas/document';

/** The filing state at the end of a government document's timeline. It opens the Filing screen. */
export function FilingSummary(_props: { state: DocumentState }) {
  return null;
}
