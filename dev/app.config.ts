import 'tsx/cjs';

import { createAppConfig } from '../scripts/appConfig';

export default createAppConfig({
  platforms: ['ios', 'android', 'web'],
  assetsPath: '../assets',
  settings: {},
});
