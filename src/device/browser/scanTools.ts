import type { ScanTools } from '../scanTools';

export const browserScanTools: ScanTools = {};
