import { createDevFunctions } from './createDevFunctions';
import { createDevParts } from './createDevParts';

export const functions = createDevFunctions(createDevParts);
