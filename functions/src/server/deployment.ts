import type { GlobalOptions } from 'firebase-functions/options';

export type DeployOptions = Pick<
  GlobalOptions,
  'region' | 'secrets' | 'memory' | 'cpu' | 'concurrency' | 'maxInstances'
>;

/** What an entry point decides about the functions before any of them runs. */
export interface Deployment {
  /** The id of the Firestore database that the triggers listen to. */
  database?: string;
  optionsByName: Record<string, DeployOptions>;
}
