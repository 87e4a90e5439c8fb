import { availableParallelism } from 'node:os';

/** How many tests use the stack at a time. Each mostly waits for the emulators. */
export const STACK_WORKER_COUNT = Math.max(2, Math.min(4, availableParallelism()));
