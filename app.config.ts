// Lets this file import TypeScript.
import 'tsx/cjs';

import { createAppConfig, readBuildSettings } from './scripts/appConfig';

export default createAppConfig({
  platforms: ['ios', 'android'],
  assetsPath: './assets',
  settings: readBuildSettings(),
});
