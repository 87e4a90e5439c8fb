import { checkFile } from './checkFile';
import { exportRoute, getExportUrl } from './exportDocument';

export const exportHandlers = { checkFile, getExportUrl };
export const exportFileRoutes = [exportRoute];
