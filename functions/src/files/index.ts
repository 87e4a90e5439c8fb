import { getFileUrl, downloadRoute } from './downloadFile';
import { reportIntegrityFailure } from './reportIntegrityFailure';
import { sweepFiles } from './sweepFiles';
import { getUploadUrl, uploadRoute } from './uploadFile';

export const fileHandlers = { getFileUrl, getUploadUrl, reportIntegrityFailure };
export const documentFileRoutes = [downloadRoute, uploadRoute];
export const fileJobs = [sweepFiles];
