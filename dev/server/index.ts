import { createDevFunctions } from './createDevFunctions';
import { createDevParts } from './createDevParts';
import type { ServerParts } from '../../functions/src/server/parts';

let parts: ServerParts | undefined;
export const functions = createDevFunctions(() => (parts ??= createDevParts()));
