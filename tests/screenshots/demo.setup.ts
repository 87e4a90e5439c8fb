import { test } from '@playwright/test';

import { seedDemoWorkspace } from '../../dev/demo/seedDemoWorkspace';

test('fill the demo workspace', () => seedDemoWorkspace());
