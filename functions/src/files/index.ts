import { countMigratedFiles } from './countMigratedFiles';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';
import { getFileUrl, downloadRoute } from './downloadFile';
import { getStorageUsage } from './getStorageUsage';
import { reportIntegrityFailure } from './reportIntegrityFailure';
import { getUploadUrl, uploadRoute } from './uploadFile';

export const fileHandlers = { getFileUrl, getStorageUsage, getUploadUrl, reportIntegrityFailure };
export const documentFileRoutes = [downloadRoute, uploadRoute];
export const fileJobs = [countMigratedFiles, deleteOrphanedFiles];
