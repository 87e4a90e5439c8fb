import { getReceiptUrl, receiptDownloadRoute } from './downloadReceipt';
import { recordFiling } from './recordFiling';
import { recordFilingOutcome } from './recordFilingOutcome';
import { getReceiptUploadUrl, receiptUploadRoute } from './uploadReceipt';

export const filingHandlers = {
  getReceiptUploadUrl,
  getReceiptUrl,
  recordFiling,
  recordFilingOutcome,
};
export const filingFileRoutes = [receiptDownloadRoute, receiptUploadRoute];
