import { serveFunctions } from '../../../dev/server/serveFunctions';

// Tests arrange their data through the real functions in this one warm process, on the stack's
// database. The app under test and all triggers use the Functions emulator.
const { functionsUrl } = await serveFunctions({});
console.log(`Serving at ${functionsUrl}`);
