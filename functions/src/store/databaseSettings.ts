import type { Settings } from 'firebase-admin/firestore';

/** HTTP/2's default window of 64 KiB makes the read of a large file wait for hundreds of round trips. */
export const DATABASE_SETTINGS: Settings = { 'grpc-node.flow_control_window': 8 * 1024 * 1024 };
