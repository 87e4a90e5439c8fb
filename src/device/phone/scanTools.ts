import type { ScanTools } from '../scanTools';

export const phoneScanTools: ScanTools = {};
