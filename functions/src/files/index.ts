import { getFileUrl, downloadRoute } from './downloadFile';
import { reportIntegrityFailure } from './reportIntegrityFailure';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';
import { getUploadUrl, uploadRoute } from './uploadFile';

export const fileHandlers = { getFileUrl, getUploadUrl, reportIntegrityFailure };
export const documentFileRoutes = [downloadRoute, uploadRoute];
export const fileJobs = [deleteOrphanedFiles];
