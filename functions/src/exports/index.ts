import { checkFile } from './checkFile';
import { checkSignedCopy } from './checkSignedCopy';
import { exportRoute, getExportUrl } from './exportDocument';

export const exportHandlers = { checkFile, checkSignedCopy, getExportUrl };
export const exportFileRoutes = [exportRoute];
