export type ScanTools = object;
