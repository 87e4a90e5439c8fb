import type { ScanTarget } from '../navigation/types';
import type { PageSource } from '../stores/scanPage';

/** A scan that has been neither uploaded nor discarded. */
export interface StoredScan {
  id: string;
  userId: string;
  workspaceId: string;
  target: ScanTarget;
  pages: PageSource[];
}

/** Keeps scans and their photos when the app is killed. */
export interface ScanStorage {
  listScans(): StoredScan[];
  saveScan(scan: StoredScan): void;
  /** Leaves the photos, which the caller deletes. */
  deleteScan(scanId: string): void;
  /** Deletes every scan, with its photos. */
  deleteAllScans(): void;
}
