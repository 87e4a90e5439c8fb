import { accountFileRoutes } from './accounts';
import { exportFileRoutes } from './exports';
import { documentFileRoutes } from './files';
import { fileTextRoutes } from './fileText';
import { filingFileRoutes } from './filings';
import { searchFileRoutes } from './search';
import type { FileRoute } from './server/fileUrl';

export const fileRoutes: FileRoute<never>[] = [
  ...accountFileRoutes,
  ...documentFileRoutes,
  ...exportFileRoutes,
  ...fileTextRoutes,
  ...filingFileRoutes,
  ...searchFileRoutes,
];
