import 'tsx/cjs';

import { createAppConfig, readBuildSettings } from '../scripts/appConfig';

export default createAppConfig({
  platforms: ['web'],
  assetsPath: '../assets',
  settings: readBuildSettings(),
});
